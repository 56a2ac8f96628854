/** From `start` up to, but not including, `end`. */
export interface ByteRange {
    start: number;
    end: number;
}

export interface BlobStore {
    /** Gives the upload's id. Beginning again keeps the chunks that are already stored. */
    begin(fileId: string, sizeBytes: number): Promise<string>;
    /** Resolves once the chunk is durable. */
    putChunk(uploadId: string, index: number, bytes: Uint8Array): Promise<void>;
    storedChunks(uploadId: string): Promise<number[]>;
    /** Gives the storage reference. Refuses while a chunk is missing. */
    complete(uploadId: string): Promise<string>;
    get(storageRef: string, range: ByteRange): Promise<Uint8Array>;
    remove(storageRef: string): Promise<void>;
}
