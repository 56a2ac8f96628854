import type { DownloadSink } from '@stowgate/client';

/** A file's content, kept on the device for as long as its preview is open. */
export interface PreviewCopy {
    sink: DownloadSink;
    /** Once the sink has finished. */
    uri(): string;
    readBase64(offset: number, length: number): Promise<string>;
    remove(): void;
}

export interface PreviewCopies {
    create(extension: string): PreviewCopy;
    removeAll(): void;
}
