import { z } from 'zod';

import { Refusal, refusalDetailsSchema } from '../core';
import { MAX_BATCH_ITEMS } from './limits';

export function batchOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
    return z.object({
        items: z.array(item).min(1).max(MAX_BATCH_ITEMS, `Send at most ${MAX_BATCH_ITEMS} items in one call`),
    });
}

const refusedItemSchema = z.object({ refusal: refusalDetailsSchema });
export type RefusedItem = z.output<typeof refusedItemSchema>;

/** One result for each item, in order. A refused item does not hold up the rest of its batch. */
export function resultsOf<Result extends z.ZodType>(
    result: Result,
): z.ZodObject<{ results: z.ZodArray<z.ZodUnion<readonly [typeof refusedItemSchema, Result]>> }> {
    return z.object({ results: z.array(z.union([refusedItemSchema, result])) });
}

export function isRefusedItem(result: object): result is RefusedItem {
    return 'refusal' in result;
}

/** An item's result, or its refusal thrown. */
export function acceptedResult<Result extends object>(result: Result | RefusedItem | undefined): Result {
    if (!result) throw new Refusal('internal');
    if (isRefusedItem(result)) throw Refusal.from(result.refusal);
    return result;
}

export function inGroupsOf<Item>(size: number, items: readonly Item[]): Item[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_group, index) =>
        items.slice(index * size, (index + 1) * size),
    );
}
