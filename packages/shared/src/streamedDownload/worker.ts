import { STREAM_PATH, type Offer, type PageMessage, type WorkerMessage } from './messages';

/** TypeScript's service worker types cannot be loaded beside the DOM's. */
interface FetchEvent extends Event {
    request: Request;
    respondWith(response: Response): void;
}

/** The whole of a service worker that turns a page's bytes into a download. */
export function serveStreamedDownloads(): void {
    const offered = new Map<string, Response>();

    self.addEventListener('message', ({ data, ports: [port] }: MessageEvent<Offer>) => {
        // A message without a port only keeps this worker awake.
        if (!port) return;
        offered.set(data.url, new Response(streamFrom(port, data.sizeBytes), { headers: headersOf(data) }));
        port.postMessage('ready' satisfies WorkerMessage);
    });

    self.addEventListener('fetch', (event) => {
        const fetchEvent = event as FetchEvent;
        const { url } = fetchEvent.request;
        if (!url.includes(`/${STREAM_PATH}`)) return;
        fetchEvent.respondWith(offered.get(url) ?? Response.error());
        offered.delete(url);
    });
}

function streamFrom(port: MessagePort, sizeBytes: number | undefined): ReadableStream<Uint8Array> {
    let passedBytes = 0;
    return new ReadableStream<Uint8Array>(
        {
            start(stream) {
                port.onmessage = ({ data }: MessageEvent<PageMessage>) => {
                    if (typeof data !== 'string') {
                        passedBytes += data.length;
                        return stream.enqueue(data);
                    }
                    if (data === 'ping') return port.postMessage('pong' satisfies WorkerMessage);
                    port.close();
                    if (data === 'end' && passedBytes === (sizeBytes ?? passedBytes)) stream.close();
                    else stream.error(new Error('The download did not finish'));
                };
            },
            pull: () => port.postMessage('more' satisfies WorkerMessage),
            cancel() {
                port.onmessage = null;
                port.postMessage('cancelled' satisfies WorkerMessage);
            },
        },
        { highWaterMark: 0 },
    );
}

function headersOf({ name, sizeBytes }: Offer): Record<string, string> {
    const encodedName = encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
    return {
        'content-type': 'application/octet-stream',
        'content-disposition': `attachment; filename*=UTF-8''${encodedName}`,
        'x-content-type-options': 'nosniff',
        ...(sizeBytes !== undefined && { 'content-length': String(sizeBytes) }),
    };
}
