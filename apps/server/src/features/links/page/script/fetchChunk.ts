import { DIGEST_HEADER, joinBytes, withOwnStop, type Chunk } from '@stowgate/shared';

import { ask } from './ask';

const STALL_MS = 30_000;

/** One try at one chunk. It gives up when nothing arrives for a while, never because it is slow. */
export function fetchChunk(path: string, signal: AbortSignal, onReceived: (bytes: number) => void): Promise<Chunk> {
    return withOwnStop(signal, async (own) => {
        async function unlessStalled<Result>(step: Promise<Result>): Promise<Result> {
            const timer = setTimeout(() => own.abort(), STALL_MS);
            return step.finally(() => clearTimeout(timer));
        }

        const response = await unlessStalled(ask(path, { signal: own.signal }));
        const reader = response.body?.getReader();
        const pieces: Uint8Array[] = [];
        let receivedBytes = 0;
        while (reader) {
            const { done, value } = await unlessStalled(reader.read());
            if (done) break;
            pieces.push(value);
            onReceived((receivedBytes += value.length));
        }
        return { bytes: joinBytes(pieces), digest: response.headers.get(DIGEST_HEADER) ?? '' };
    });
}
