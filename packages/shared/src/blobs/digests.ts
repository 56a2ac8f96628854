import { CHUNK_BYTES, joinBytes } from './chunks';

/** Carries the SHA-256 of a message's body, in lower-case hex. */
export const DIGEST_HEADER = 'stowgate-digest';

export type Sha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

/** Bytes with their SHA-256 in lower-case hex. */
export interface Chunk {
    bytes: Uint8Array;
    digest: string;
}

export interface Hashing {
    sha256: Sha256;
    /** For a full chunk. It takes the buffer away to another thread, so only the bytes that it gives back are of use. */
    hashInThread?: (bytes: Uint8Array) => Promise<Chunk>;
}

/** Not a Refusal, so that the link page can check its chunks without carrying the schema library. */
export class DigestMismatch extends Error {}

export async function digestOf(bytes: Uint8Array, sha256: Sha256): Promise<string> {
    return Array.from(await sha256(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function hashedChunk(bytes: Uint8Array, { sha256, hashInThread }: Hashing): Promise<Chunk> {
    if (hashInThread && bytes.length === CHUNK_BYTES) return hashInThread(bytes);
    return { bytes, digest: await digestOf(bytes, sha256) };
}

export async function checkedChunk(stated: Chunk, hashing: Hashing): Promise<Chunk> {
    const chunk = await hashedChunk(stated.bytes, hashing);
    if (chunk.digest !== stated.digest) throw new DigestMismatch();
    return chunk;
}

/** A file's checksum: the SHA-256 of its chunks' digests, 32 bytes each, in order. */
export function checksumOf(digests: string[], sha256: Sha256): Promise<string> {
    const raw = digests.map((digest) => Uint8Array.from(digest.match(/../g) ?? [], (pair) => parseInt(pair, 16)));
    return digestOf(joinBytes(raw), sha256);
}
