import { allows, formatSize, type Right, type StoredFile } from '@stowgate/shared';

import { extensionOf } from '../../../components/fileKind';

const MAX_PREVIEW_BYTES = 50_000_000;

/** Pictures made of pixels only. An SVG can carry scripts, so it is never opened, any more than a web page is. */
const IMAGE_EXTENSIONS = ['jpg', 'jpeg', 'png', 'gif', 'webp', 'avif', 'bmp', 'heic', 'heif'];

export type PreviewKind = 'image' | 'pdf';

export interface NoPreview {
    reason: string;
    advice?: string;
}

export const DOWNLOAD_INSTEAD = 'Download it to open it in another app.';

export function previewPlan(file: Pick<StoredFile, 'name' | 'sizeBytes'>, right: Right): PreviewKind | NoPreview {
    if (!allows(right, 'download')) {
        return {
            reason: 'You can see this file, but not open it',
            advice: 'Your right on this folder is View. An administrator can change that.',
        };
    }
    if (file.sizeBytes === 0) return { reason: 'This file is empty' };
    const extension = extensionOf(file.name);
    if (extension !== 'pdf' && !IMAGE_EXTENSIONS.includes(extension)) {
        return { reason: 'No preview for this kind of file', advice: DOWNLOAD_INSTEAD };
    }
    if (file.sizeBytes > MAX_PREVIEW_BYTES) {
        return {
            reason: 'This file is too large to preview',
            advice: `Previews go up to ${formatSize(MAX_PREVIEW_BYTES)}. ${DOWNLOAD_INSTEAD}`,
        };
    }
    return extension === 'pdf' ? 'pdf' : 'image';
}
