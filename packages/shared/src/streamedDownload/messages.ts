export interface StreamedFile {
    name: string;
    /** With it the browser shows progress, and a stream of any other length fails. */
    sizeBytes?: number;
}

/** The page's first message. It comes with the port that carries the rest. */
export interface Offer extends StreamedFile {
    url: string;
}

export type PageMessage = Uint8Array | 'ping' | 'end' | 'abort';

/** The page sends one piece for each `more`, so it never runs ahead of the disk. */
export type WorkerMessage = 'ready' | 'more' | 'pong' | 'cancelled';

export const STREAM_PATH = 'streamed-download/';
