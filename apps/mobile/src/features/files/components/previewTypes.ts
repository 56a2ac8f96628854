import type { StoredFile } from '@stowgate/shared';
import type { ReactNode, Ref } from 'react';

import type { NoPreview } from '../domain/previewPlan';
import type { PreviewCopy } from '../services/previewCopyTypes';

export interface PreviewProps {
    file: StoredFile;
    copy: PreviewCopy;
    /** More buttons for the bar. */
    children: ReactNode;
    onFailure: (why: NoPreview) => void;
}

export interface ViewerPort {
    postMessage(text: string): void;
}

export interface ViewerFrameProps {
    title: string;
    ref: Ref<ViewerPort>;
    onMessage: (text: string) => void;
    onFailure: () => void;
}
