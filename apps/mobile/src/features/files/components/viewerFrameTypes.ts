import type { Ref } from 'react';

export interface ViewerPort {
    postMessage(text: string): void;
}

export interface ViewerFrameProps {
    title: string;
    ref: Ref<ViewerPort>;
    onMessage: (text: string) => void;
    onFailure: () => void;
}
