export const CHUNK_BYTES = 8 * 1024 * 1024;

export function chunkCount(sizeBytes: number): number {
    return Math.ceil(sizeBytes / CHUNK_BYTES);
}
