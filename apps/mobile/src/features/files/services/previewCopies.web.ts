import type { PreviewCopies, PreviewCopy } from './previewCopyTypes';

/** An `img` finds a picture's format by itself, and a browser never runs content of this type, even in its own tab. */
const INERT = { type: 'application/octet-stream' };

const inUse = new Set<PreviewCopy>();

function base64Of(blob: Blob): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
}

export const previewCopies: PreviewCopies = {
    create() {
        let content = new Blob();
        let url: string | undefined;
        const copy: PreviewCopy = {
            sink: {
                open: async () => 0,
                write: async (bytes) => void (content = new Blob([content, bytes as BlobPart], INERT)),
                finish: async () => undefined,
                abandon: async () => copy.remove(),
            },
            uri: () => (url ??= URL.createObjectURL(content)),
            readBase64: (offset, length) => base64Of(content.slice(offset, offset + length)),
            remove() {
                if (url) URL.revokeObjectURL(url);
                content = new Blob();
                inUse.delete(copy);
            },
        };
        inUse.add(copy);
        return copy;
    },
    removeAll: () => inUse.forEach((copy) => copy.remove()),
};
