import type { HostMessage, PartMessage, ViewerMessage } from './messages';

const PART_BYTES = 1024 * 1024;

declare global {
    interface Window {
        ReactNativeWebView?: { postMessage(text: string): void };
    }
}

export function tellHost(message: ViewerMessage): void {
    const text = JSON.stringify(message);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
    else window.parent.postMessage(text, '*');
}

export function listenToHost(listener: (message: HostMessage) => void): void {
    function hear({ source, data }: MessageEvent<string>): void {
        if (source === null || source === window.parent) listener(JSON.parse(data) as HostMessage);
    }
    // Android's web view sends to the document, and its events do not bubble.
    window.addEventListener('message', hear, { capture: true });
}

export function bytesOf(base64: string): Uint8Array {
    const text = atob(base64);
    const bytes = new Uint8Array(text.length);
    for (let index = 0; index < bytes.length; index += 1) bytes[index] = text.charCodeAt(index);
    return bytes;
}

export async function receiveFile(): Promise<Uint8Array> {
    let deliver: ((part: PartMessage) => void) | undefined;
    listenToHost((message) => message.type === 'part' && deliver?.(message));
    const partAt = (offset: number): Promise<PartMessage> =>
        new Promise((resolve) => {
            deliver = resolve;
            tellHost({ type: 'wants', offset, length: PART_BYTES });
        });

    const first = await partAt(0);
    const file = new Uint8Array(first.sizeBytes);
    file.set(bytesOf(first.base64));
    for (let offset = PART_BYTES; offset < file.length; offset += PART_BYTES) {
        file.set(bytesOf((await partAt(offset)).base64), offset);
    }
    return file;
}
