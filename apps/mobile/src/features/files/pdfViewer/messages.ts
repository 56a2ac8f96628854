/** What the viewer page tells the app, as JSON. */
export type ViewerMessage =
    | { type: 'wants'; offset: number; length: number }
    | { type: 'shows'; page: number; pageCount: number }
    | { type: 'failed'; needsPassword: boolean };

/** A web view's bridge carries only text, so the file crosses it in parts, each asked for once the last has come. */
export interface PartMessage {
    type: 'part';
    base64: string;
    /** Of the whole file. */
    sizeBytes: number;
}

/** What the app tells the viewer page, as JSON. */
export type HostMessage = PartMessage | { type: 'zoom'; factor: number };
