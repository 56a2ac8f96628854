import { z } from 'zod';

import { parseOrRefuse, Refusal } from '../core';

/** "SGP1" */
const MAGIC = 0x53475031;
const PREFIX_BYTES = 8;

export interface ParcelPart<Head> {
    head: Head;
    bytes: Uint8Array;
}

/** Many runs of bytes as one body: a manifest, and then the runs themselves, which are not copied. */
export function packParcel<Head>(parts: ParcelPart<Head>[]): Uint8Array[] {
    const entries = parts.map(({ head, bytes }) => ({ head, length: bytes.length }));
    const manifest = new TextEncoder().encode(JSON.stringify(entries));
    const prefix = new DataView(new ArrayBuffer(PREFIX_BYTES));
    prefix.setUint32(0, MAGIC);
    prefix.setUint32(4, manifest.length);
    return [new Uint8Array(prefix.buffer), manifest, ...parts.map(({ bytes }) => bytes)];
}

export function isParcel(body: Uint8Array): boolean {
    return body.length >= PREFIX_BYTES && prefixOf(body).getUint32(0) === MAGIC;
}

/** The parts are views of `body`. */
export function unpackParcel<Head>(body: Uint8Array, headSchema: z.ZodType<Head>): ParcelPart<Head>[] {
    if (!isParcel(body)) throw malformed();
    let offset = PREFIX_BYTES + prefixOf(body).getUint32(4);
    const manifest = jsonIn(body.subarray(PREFIX_BYTES, offset));
    if (manifest === undefined) throw malformed();
    const entries = parseOrRefuse(z.array(z.object({ head: headSchema, length: z.int().nonnegative() })), manifest);
    const parts = entries.map(({ head, length }) => ({ head, bytes: body.subarray(offset, (offset += length)) }));
    if (offset !== body.length) throw malformed();
    return parts;
}

/** Undefined where the bytes are not JSON. */
export function jsonIn(bytes: Uint8Array): unknown {
    try {
        return JSON.parse(new TextDecoder().decode(bytes));
    } catch {
        return undefined;
    }
}

function prefixOf(body: Uint8Array): DataView {
    return new DataView(body.buffer, body.byteOffset, PREFIX_BYTES);
}

function malformed(): Refusal {
    return new Refusal('bad_chunk', 'The batch is cut short or malformed');
}
