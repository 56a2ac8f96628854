import { z } from 'zod';

import { Refusal, REFUSAL_CODES, type RefusalDetails } from './refusal';

export const refusalDetailsSchema = z.object({
    code: z.enum(REFUSAL_CODES),
    message: z.string(),
    field: z.string().optional(),
    facts: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional(),
}) satisfies z.ZodType<RefusalDetails>;

/** Parses outside input, and refuses with the first fault and the field that holds it. */
export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const field = issue?.path.join('.');
    throw new Refusal('invalid', issue?.message, field ? { field } : {});
}
