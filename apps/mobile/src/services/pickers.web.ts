import { pickedFromBrowser } from './browserFiles';
import type { DocumentChoice, PickedFile } from './localFileTypes';

/** Not expo-document-picker, which makes an object URL for each file, and so freezes the page on a thousand. */
export function pickDocuments({ mimeTypes = [], multiple = true }: DocumentChoice = {}): Promise<PickedFile[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mimeTypes.join(),
        multiple,
        hidden: true,
    });
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    return new Promise<PickedFile[]>((resolve) => {
        input.addEventListener('change', () => resolve([...(input.files ?? [])].map(pickedFromBrowser)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    }).finally(() => input.remove());
}

export function pickPhotos(): Promise<PickedFile[]> {
    return pickDocuments({ mimeTypes: ['image/*', 'video/*'] });
}
