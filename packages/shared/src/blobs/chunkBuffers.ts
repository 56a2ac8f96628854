import { CHUNK_BYTES } from './chunks';

export interface ChunkBuffers {
    /** It may hold an earlier chunk, so only what the caller writes may be passed on. */
    take(length: number): Uint8Array;
    /** The whole buffer behind `bytes`, of which the caller keeps no view. */
    giveBack(bytes: Uint8Array): void;
}

/** Reusing a chunk's memory spares the system clearing it and the collector finding it. Idle ones are collected. */
export function createChunkBuffers(): ChunkBuffers {
    const spares = new Set<WeakRef<ArrayBufferLike>>();
    return {
        take(length) {
            for (const spare of length < CHUNK_BYTES ? [] : spares) {
                spares.delete(spare);
                const buffer = spare.deref();
                if (buffer?.byteLength === length) return new Uint8Array(buffer);
            }
            return new Uint8Array(length);
        },
        giveBack({ buffer }) {
            if (buffer.byteLength >= CHUNK_BYTES) spares.add(new WeakRef(buffer));
        },
    };
}
