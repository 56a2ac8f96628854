import type { RefusedItem } from '@stowgate/shared';
import pLimit, { type LimitFunction } from 'p-limit';
import QuickLRU from 'quick-lru';

import type { Caller } from '../../../api/caller';
import { asRefusal } from '../../files/domain/itemResults';

const ITEMS_AT_ONCE = 32;
const QUEUES_KEPT = 1_000;

/** One for each session, so that its batches end one after another instead of all last, and nobody waits behind them. */
const queues = new QuickLRU<string, LimitFunction>({ maxSize: QUEUES_KEPT });

/** Works on many items at once, and gives their results in order. A refused item does not hold up the rest. */
export function eachItem<Item, Result>(
    { session }: Caller,
    items: Item[],
    work: (item: Item, position: number) => Promise<Result>,
): Promise<(Result | RefusedItem)[]> {
    const queue = queues.get(session.id) ?? pLimit(ITEMS_AT_ONCE);
    queues.set(session.id, queue);
    return queue.map(items, (item, position) =>
        work(item, position).catch((error: unknown) => ({ refusal: asRefusal(error).details })),
    );
}
