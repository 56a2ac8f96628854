import { randomUUID } from 'node:crypto';

import { withFaults, type FaultyBlobStore } from '@stowgate/dev/server/storeFaults';
import { acceptedResult } from '@stowgate/shared';

import type { Person } from '../../support/company';
import { startTestStack } from '../../support/stack';

export type FaultyStack = Awaited<ReturnType<typeof startFaultyStack>>;

export async function startFaultyStack() {
    const stack = await startTestStack({ adjust: (parts) => ({ ...parts, blobStore: withFaults(parts.blobStore) }) });
    const store = stack.parts.blobStore as FaultyBlobStore;
    return {
        ...stack,
        store,
        /** The directions of the log's rows for a file. */
        async logged(fileName: string) {
            const { docs } = await stack.db.transferEvents.get();
            const rows = docs.map((doc) => doc.data()).filter((row) => row.fileName === fileName);
            return rows.map((row) => row.direction).sort();
        },
        mend() {
            store.faultFor = () => undefined;
            stack.front.mishapFor = () => undefined;
            stack.clock.reset();
        },
    };
}

export async function reserve(person: Person, sizeBytes: number, uploadId: string = randomUUID()) {
    const items = [{ uploadId, sizeBytes, folderId: person.myBoxId, name: uploadId }];
    acceptedResult((await person.call('requestUpload', { items })).results[0]);
    return uploadId;
}

export async function ticketFor({ call }: Pick<Person, 'call'>, fileId: string, downloadId: string = randomUUID()) {
    const { results } = await call('requestDownload', { items: [{ downloadId, fileId }] });
    return acceptedResult(results[0]).ticket;
}
