import { inGroupsOf, type EntryRef, type Placed, type RefusedItem } from '@stowgate/shared';

import type { Client } from '../client';

/** Deleting or restoring rewrites a name's whole search index, and 200 long names would pass a commit's 10 MiB. */
const ENTRIES_A_CALL = 100;

type Calling = Pick<Client, 'call'>;

/** These take any number of items, and give one result for each, in order. */
export function moveEntries(
    { call }: Calling,
    entries: EntryRef[],
    toFolderId: string,
): Promise<(Placed | RefusedItem)[]> {
    return inBatches(entries, (items) => call('moveEntries', { items, toFolderId }));
}

export function restoreEntries({ call }: Calling, entries: EntryRef[]): Promise<(Placed | RefusedItem)[]> {
    return inBatches(entries, (items) => call('restoreEntries', { items }));
}

/** Resolves once the space is free. */
export function trashEntries(client: Calling, entries: EntryRef[]): Promise<(object | RefusedItem)[]> {
    return deleteAndSettle(client, 'trashEntries', entries);
}

export function purgeEntries(client: Calling, entries: EntryRef[]): Promise<(object | RefusedItem)[]> {
    return deleteAndSettle(client, 'purgeEntries', entries);
}

/** `deletedUpTo` is the `deletedAt` of the newest item that the user saw. */
export function emptyTrash({ call }: Calling, rootId: string, deletedUpTo: Date): Promise<void> {
    return untilDone(() => call('emptyTrash', { rootId, deletedUpTo }));
}

function deleteAndSettle(
    { call }: Calling,
    name: 'trashEntries' | 'purgeEntries',
    entries: EntryRef[],
): Promise<(object | RefusedItem)[]> {
    return inBatches(entries, async (items) => {
        const reply = await call(name, { items });
        for (const rootId of reply.unsettledRootIds) await untilDone(() => call('settleTrash', { rootId }));
        return reply;
    });
}

async function inBatches<Result>(
    entries: EntryRef[],
    send: (items: EntryRef[]) => Promise<{ results: Result[] }>,
): Promise<Result[]> {
    const results: Result[] = [];
    for (const items of inGroupsOf(ENTRIES_A_CALL, entries)) results.push(...(await send(items)).results);
    return results;
}

async function untilDone(step: () => Promise<{ done: boolean }>): Promise<void> {
    let done = false;
    while (!done) ({ done } = await step());
}
