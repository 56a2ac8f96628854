import { z } from 'zod';

import { idSchema, refusalDetailsSchema } from '../core';
import { BYTES_PER_GB } from '../wording';

export const MAX_FILE_BYTES = 5 * BYTES_PER_GB;
export const MAX_BATCH_ITEMS = 200;

export const clashChoiceSchema = z.enum(['keepBoth', 'replace']);
export type ClashChoice = z.output<typeof clashChoiceSchema>;

export const uploadIntentSchema = z.object({
    folderId: idSchema,
    name: z.string(),
    onClash: clashChoiceSchema.default('keepBoth'),
    sourceModifiedMs: z.number().nullable().default(null),
});

export function batchOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
    return z.object({
        items: z.array(item).min(1).max(MAX_BATCH_ITEMS, `Send at most ${MAX_BATCH_ITEMS} items in one call`),
    });
}

const refusedItemSchema = z.object({ refusal: refusalDetailsSchema });

/** One result for each item, in order. A refused item does not hold up the rest of its batch. */
export function resultsOf<Result extends z.ZodType>(
    result: Result,
): z.ZodObject<{ results: z.ZodArray<z.ZodUnion<readonly [Result, typeof refusedItemSchema]>> }> {
    return z.object({ results: z.array(z.union([result, refusedItemSchema])) });
}
