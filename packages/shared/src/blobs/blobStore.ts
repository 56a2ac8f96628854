/** From `start` up to, but not including, `end`. */
export interface ByteRange {
    start: number;
    end: number;
}

/** Expected failures are Refusals, with the same codes in every version. */
export interface BlobStore {
    /** The size of every chunk but a blob's last. */
    readonly chunkBytes: number;
    /** Gives the upload's id. Beginning again keeps the chunks that are already stored. */
    begin(fileId: string, sizeBytes: number): Promise<string>;
    /**
     * Resolves once the chunk is durable. A stored chunk never changes: the same bytes are acknowledged again, and
     * others are refused as `source_changed`.
     */
    putChunk(uploadId: string, index: number, bytes: Uint8Array): Promise<void>;
    /** In rising order. */
    storedChunks(uploadId: string): Promise<number[]>;
    /** Gives the storage reference, which is the id that `begin` took. `not_ready` while a chunk is missing. */
    complete(uploadId: string): Promise<string>;
    /** Exactly the range, in a buffer that is the caller's to keep. `not_found` if any of it is not stored. */
    get(storageRef: string, range: ByteRange): Promise<Uint8Array>;
    /** Also takes an unfinished blob, or one that is already gone. */
    remove(storageRef: string): Promise<void>;
}
