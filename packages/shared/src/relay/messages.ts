import { z } from 'zod';

import { byteCountSchema, refusalDetailsSchema } from '../core';

export const PC_PAGE_ENTRIES = 500;
/** How long the server waits for a PC before it counts it as gone. */
export const PC_ANSWER_WITHIN_MS = 15_000;

const MAX_PC_PATH_LENGTH = 4096;
const pcNameSchema = z.string().max(255);

/** Names joined by `/` on every system. The first is one of the PC's drives, and the empty path lists those. */
const pcPathSchema = z.string().max(MAX_PC_PATH_LENGTH, `A path can be at most ${MAX_PC_PATH_LENGTH} characters long`);

export function pcPathNames(path: string): string[] {
    return path === '' ? [] : path.split('/');
}

const pcEntrySchema = z.object({
    name: pcNameSchema,
    kind: z.enum(['drive', 'folder', 'file']),
    sizeBytes: byteCountSchema,
    modifiedMs: z.number(),
});
export type PcEntry = z.output<typeof pcEntrySchema>;

export const listQuestionSchema = z.object({
    path: pcPathSchema,
    /** Keeps only the names that contain this. */
    filter: pcNameSchema.default(''),
    /** The `next` of the page before. */
    after: pcEntrySchema.pick({ name: true, kind: true }).nullable().default(null),
});
export type ListQuestion = z.output<typeof listQuestionSchema>;

export const fileQuestionSchema = z.object({
    path: pcPathSchema,
    /** A resumed download asks only for the bytes from here on. */
    offset: byteCountSchema.default(0),
});
export type FileQuestion = z.output<typeof fileQuestionSchema>;

export const pcQuestionSchema = z.discriminatedUnion('kind', [
    listQuestionSchema.extend({ kind: z.literal('list') }),
    fileQuestionSchema.extend({ kind: z.literal('file') }),
]);
export type PcQuestion = z.output<typeof pcQuestionSchema>;

export const pcPageSchema = z.object({
    entries: z.array(pcEntrySchema).max(PC_PAGE_ENTRIES),
    total: z.int().nonnegative(),
    next: listQuestionSchema.shape.after,
});
export type PcPage = z.output<typeof pcPageSchema>;

export const pcAnswerSchema = z.discriminatedUnion('kind', [
    pcPageSchema.extend({ kind: z.literal('list') }),
    z.object({ kind: z.literal('file'), sizeBytes: byteCountSchema, modifiedMs: z.number() }),
    z.object({ kind: z.literal('refusal'), code: refusalDetailsSchema.shape.code, message: z.string().max(500) }),
]);
export type PcAnswer = z.output<typeof pcAnswerSchema>;
