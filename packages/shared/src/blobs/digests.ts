import { joinBytes } from './chunks';

/** Carries the SHA-256 of a message's body, in lower-case hex. */
export const DIGEST_HEADER = 'stowgate-digest';

export type Sha256 = (bytes: Uint8Array) => Promise<Uint8Array>;

/** Bytes with their SHA-256 in lower-case hex. */
export interface Chunk {
    bytes: Uint8Array;
    digest: string;
}

/** Not a Refusal, so that the link page can check its chunks without carrying the schema library. */
export class DigestMismatch extends Error {}

export async function digestOf(bytes: Uint8Array, sha256: Sha256): Promise<string> {
    return Array.from(await sha256(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export async function checkedChunk(chunk: Chunk, sha256: Sha256): Promise<Chunk> {
    if ((await digestOf(chunk.bytes, sha256)) !== chunk.digest) throw new DigestMismatch();
    return chunk;
}

/** A file's checksum: the SHA-256 of its chunks' digests, 32 bytes each, in order. */
export function checksumOf(digests: string[], sha256: Sha256): Promise<string> {
    const raw = digests.map((digest) => Uint8Array.from(digest.match(/../g) ?? [], (pair) => parseInt(pair, 16)));
    return digestOf(joinBytes(raw), sha256);
}
