import { getDocumentAsync } from 'expo-document-picker';

import { pickedFromBrowser } from './browserFiles';
import type { DocumentChoice, PickedFile } from './localFileTypes';

export async function pickDocuments({ mimeTypes, multiple = true }: DocumentChoice = {}): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) => {
        URL.revokeObjectURL(uri);
        return file ? [pickedFromBrowser(file)] : [];
    });
}

export function pickPhotos(): Promise<PickedFile[]> {
    return pickDocuments({ mimeTypes: ['image/*', 'video/*'] });
}
