import { z } from 'zod';

/** `member` is anyone signed in, guests too; `staff` leaves guests out. */
export type Access = 'public' | 'member' | 'staff' | 'admin';

export const nothing = z.object({});

export function defineCall<Who extends Access, Input extends z.ZodType, Output extends z.ZodType>(
    access: Who,
    input: Input,
    output: Output,
): { access: Who; input: Input; output: Output } {
    return { access, input, output };
}
