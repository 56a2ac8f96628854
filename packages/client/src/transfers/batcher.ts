import { CHUNK_BYTES, MAX_BATCH_ITEMS, onStop, stoppedError } from '@stowgate/shared';

import type { Slots } from './slots';

/** Long enough for jobs that were started together to meet. */
const GATHER_MS = 4;

interface BatchPlan<Item, Result> {
    /** A batch is made up when a slot comes free, so the busier the line, the fuller the batches. */
    slots: Slots;
    /** A batch holds at most a chunk's worth. */
    bytesOf?: (item: Item) => number;
    /** Gives each item's outcome, in order. The signal aborts once every item's job has stopped. */
    run: (items: Item[], signal: AbortSignal) => Promise<Result>[];
}

interface Entry<Item, Result> {
    item: Item;
    signal: AbortSignal;
    settle: (outcome: Promise<Result>) => void;
}

/** An item that is stopped while it waits is dropped. Once it is on its way, it waits to hear what became of it. */
export type Batched<Item, Result> = (item: Item, signal: AbortSignal) => Promise<Result>;

export function createBatcher<Item, Result>(plan: BatchPlan<Item, Result>): Batched<Item, Result> {
    const waiting = new Set<Entry<Item, Result>>();
    let isGathering = false;

    function takeBatch(): Entry<Item, Result>[] {
        const batch: Entry<Item, Result>[] = [];
        let bytes = 0;
        for (const entry of waiting) {
            bytes += plan.bytesOf?.(entry.item) ?? 0;
            if (batch.length === MAX_BATCH_ITEMS || bytes > CHUNK_BYTES) break;
            waiting.delete(entry);
            batch.push(entry);
        }
        return batch;
    }

    async function runNext(): Promise<void> {
        const batch = takeBatch();
        isGathering = waiting.size > 0;
        if (isGathering) void plan.slots(runNext);
        if (batch.length === 0) return;

        const together = new AbortController();
        let wanted = batch.length;
        const forgets = batch.map(({ signal }) => onStop(signal, () => (wanted -= 1) === 0 && together.abort()));
        const items = batch.map(({ item }) => item);
        const outcomes = plan.run(items, together.signal);
        outcomes.forEach((outcome, position) => batch[position]?.settle(outcome));
        await Promise.allSettled(outcomes);
        for (const forget of forgets) forget();
    }

    return (item, signal) =>
        new Promise((resolve, reject) => {
            const entry: Entry<Item, Result> = {
                item,
                signal,
                settle(outcome) {
                    forget();
                    resolve(outcome);
                },
            };
            waiting.add(entry);
            const forget = onStop(signal, () => waiting.delete(entry) && reject(stoppedError()));
            if (!isGathering) setTimeout(() => void plan.slots(runNext), GATHER_MS);
            isGathering = true;
        });
}
