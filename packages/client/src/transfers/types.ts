import type { ChunkBuffers, ClashChoice, Hashing, Uploaded } from '@stowgate/shared';

/** A local file to send. */
export interface UploadSource {
    /** Asked before, while and after sending, to notice a file that changed meanwhile. */
    stat(): Promise<{ sizeBytes: number; modifiedMs: number | null }>;
    read(offset: number, length: number): Promise<Uint8Array>;
}

/** Where a download's bytes go. They come in order, each chunk already checked against its digest. */
export interface DownloadSink {
    /** Gives how many bytes of this very content it already holds from an earlier try, and drops any others. */
    open(content: { sizeBytes: number; storageRef: string }): Promise<number>;
    write(bytes: Uint8Array, offset: number): Promise<void>;
    /** Makes the file appear. */
    finish(): Promise<void>;
    /** Called instead of `finish`, even before `open`. With `resumable` false, nothing may be left behind. */
    abandon(resumable: boolean): Promise<void>;
}

export interface TransferControl {
    /** Aborting pauses: the transfer rejects as `cancelled`, and the same job later goes on from where it was. */
    signal?: AbortSignal;
    onProgress?: (bytesDone: number, bytesTotal: number) => void;
}

export interface UploadTarget {
    /** Chosen by the caller, who keeps it in order to resume. */
    uploadId: string;
    folderId: string;
    name: string;
    onClash: ClashChoice;
    /** The file changed, so its upload starts again under a new id, which replaces the one that the caller kept. */
    onRestart?: (uploadId: string) => void;
}

export interface UploadJob extends UploadTarget {
    source: UploadSource;
}

export interface DownloadOrigin {
    /** Chosen by the caller. Every try under one id is one row in the log. */
    downloadId: string;
    fileId: string;
    /** An earlier version instead of the current content. */
    versionId?: string;
}

/** A blob that the server has already recorded for the relay. */
export interface RelayBlob {
    blobId: string;
    sizeBytes: number;
}

/**
 * Moves files with bounded memory, however many jobs are started at once, and sends small ones in batches. It
 * retries passing faults for a while, and then rejects with a Refusal. Queueing beyond that is its caller's job.
 */
export interface TransferEngine {
    upload(job: UploadJob, control?: TransferControl): Promise<Uploaded>;
    download(origin: DownloadOrigin, sink: DownloadSink, control?: TransferControl): Promise<void>;
    /** A download piped into an upload. */
    copy(origin: DownloadOrigin, target: UploadTarget, control?: TransferControl): Promise<Uploaded>;
    sendRelay(blob: RelayBlob, source: UploadSource, control?: TransferControl): Promise<void>;
    /** Reads while the PC still writes, and rejects as `pc_offline` when the PC has stopped. */
    receiveRelay(blob: RelayBlob, sink: DownloadSink, control?: TransferControl): Promise<void>;
}

/** What differs between a phone, a browser and a PC. */
export interface TransferPlatform extends Hashing {
    chunksInFlight: number;
    randomId(): string;
    /** Carries a chunk request, where the global `fetch` will not do. */
    fetch?: typeof fetch;
    /** Gets each chunk back once it is sent or written. With it, no source or sink may hold on to a chunk. */
    buffers?: ChunkBuffers;
    /** The longest wait before each further try after a passing fault. About 15 s in all, unless given. */
    retryDelaysMs?: number[];
}
