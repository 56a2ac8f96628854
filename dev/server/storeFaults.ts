import { setTimeout as sleep } from 'node:timers/promises';

import { storeFull } from '@stowgate/server/infrastructure/blobStores/shelvedBlobStore';
import { Refusal, type BlobStore } from '@stowgate/shared';

/** A full store still serves and removes. With `lostReply` the work is done, but its caller hears of a failure. */
export type StoreFault = 'slow' | 'unreachable' | 'refusing' | 'full' | 'lostReply';
export type StoreMethod = Exclude<keyof BlobStore, 'chunkBytes'>;

export interface FaultyBlobStore extends BlobStore {
    /** Asked before every operation, which waits for the answer. May be changed at any time, like `slowMs`. */
    faultFor: (method: StoreMethod) => StoreFault | undefined | Promise<StoreFault | undefined>;
    slowMs: number;
}

export function withFaults(inner: BlobStore): FaultyBlobStore {
    function faulty<Args extends unknown[], Result>(
        method: StoreMethod,
        operation: (...args: Args) => Promise<Result>,
    ): (...args: Args) => Promise<Result> {
        return async (...args) => {
            const fault = await store.faultFor(method);
            if (fault === 'slow') await sleep(store.slowMs);
            if (fault === 'unreachable') throw new Refusal('store_unavailable');
            if (fault === 'refusing') throw new Refusal('store_unavailable', 'File storage refused the request');
            if (fault === 'full' && method === 'putChunk') throw storeFull();
            const result = await operation.apply(inner, args);
            if (fault === 'lostReply') throw new Refusal('store_unavailable');
            return result;
        };
    }

    const store: FaultyBlobStore = {
        faultFor: () => undefined,
        slowMs: 200,
        chunkBytes: inner.chunkBytes,
        begin: faulty('begin', inner.begin),
        putChunk: faulty('putChunk', inner.putChunk),
        storedChunks: faulty('storedChunks', inner.storedChunks),
        complete: faulty('complete', inner.complete),
        get: faulty('get', inner.get),
        remove: faulty('remove', inner.remove),
    };
    return store;
}
