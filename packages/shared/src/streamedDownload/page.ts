import { Refusal } from '../core/refusal';
import { STREAM_PATH, type Offer, type PageMessage, type StreamedFile, type WorkerMessage } from './messages';

// A browser stops a service worker after 30 s without an event.
const KEEP_AWAKE_MS = 10_000;
const MAX_UNANSWERED_PINGS = 3;
const START_WITHIN_MS = 30_000;
// Removing the frame sooner can cancel a short download that the browser has not yet taken over.
const FRAME_LINGER_MS = 10_000;

export interface StreamedDownload {
    /** Waits until the browser wants more. Rejects as `cancelled` if the user has cancelled it in the browser. */
    write(bytes: Uint8Array): Promise<void>;
    close(): Promise<void>;
    /** The browser shows the download as failed, and keeps no file. */
    abort(): void;
}

/** Starts a download whose bytes come from this page. `workerUrl` is a script that calls `serveStreamedDownloads`. */
export async function openStreamedDownload(workerUrl: string, file: StreamedFile): Promise<StreamedDownload> {
    const { worker, scope } = await activeWorker(workerUrl).catch(() => Promise.reject(cannotStream()));
    const { port1: port, port2: workerPort } = new MessageChannel();
    const url = `${scope}${STREAM_PATH}${crypto.randomUUID()}`;
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
    const demand = createDemand();
    const keepAwake = setInterval(ping, KEEP_AWAKE_MS);
    const startDeadline = setTimeout(() => end('abort', cannotStream()), START_WITHIN_MS);
    const abort = (): void => end('abort');
    let unansweredPings = 0;

    /** A browser may stop the worker all the same, and its port then falls silent. */
    function ping(): void {
        worker.postMessage(null);
        port.postMessage('ping' satisfies PageMessage);
        unansweredPings += 1;
        if (unansweredPings > MAX_UNANSWERED_PINGS) {
            end('abort', new Refusal('local_failure', 'The browser stopped this download. Try again'));
        }
    }

    function end(last: PageMessage, reason = new Refusal('cancelled')): void {
        port.postMessage(last);
        demand.end(reason);
        clearInterval(keepAwake);
        clearTimeout(startDeadline);
        removeEventListener('pagehide', abort);
        setTimeout(() => frame.remove(), FRAME_LINGER_MS);
    }

    port.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
        unansweredPings = 0;
        if (data === 'pong') return;
        if (data === 'ready') return document.body.append(frame);
        if (data === 'cancelled') return abort();
        clearTimeout(startDeadline);
        demand.raise();
    };
    addEventListener('pagehide', abort);
    worker.postMessage({ name: file.name, sizeBytes: file.sizeBytes, url } satisfies Offer, [workerPort]);

    return {
        abort,
        write: (bytes) => demand.take().then(() => port.postMessage(bytes)),
        close: () => demand.take().then(() => end('end')),
    };
}

function cannotStream(): Refusal {
    return new Refusal('local_failure', 'This browser would not save a large file. Try a window that is not private');
}

async function activeWorker(workerUrl: string): Promise<{ worker: ServiceWorker; scope: string }> {
    const { active, waiting, installing, scope } = await navigator.serviceWorker.register(workerUrl);
    const worker = active ?? waiting ?? installing;
    while (worker?.state !== 'activated') {
        if (!worker || worker.state === 'redundant') throw new Error('The service worker did not start');
        await new Promise((changed) => worker.addEventListener('statechange', changed, { once: true }));
    }
    return { worker, scope };
}

/** Counts the worker's requests for more, and lets the one writer wait for the next. */
function createDemand(): { raise(): void; take(): Promise<void>; end(reason: Refusal): void } {
    let wanted = 0;
    let ended: Refusal | undefined;
    let wake: (() => void) | undefined;
    return {
        raise() {
            wanted += 1;
            wake?.();
        },
        end(reason) {
            ended ??= reason;
            wake?.();
        },
        async take() {
            while (wanted === 0 && !ended) await new Promise<void>((resolve) => (wake = resolve));
            if (ended) throw ended;
            wanted -= 1;
        },
    };
}
