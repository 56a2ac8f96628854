import { z } from 'zod';

import type { User } from '../company';
import { momentSchema } from '../core';
import { DAY_MS, formatDateTime } from '../wording';

const TOLD_FOR_MS = 30 * DAY_MS;

export const adminResetSchema = z.object({ of: z.enum(['password', 'second factor']), at: momentSchema });
type AdminReset = z.output<typeof adminResetSchema>;

/** A reset is an admin's only way into a My Box, so its owner must hear of it. */
export function recentResets(user: User, now: Date): AdminReset[] {
    const ifRecent = (of: AdminReset['of'], at: Date | null): AdminReset[] =>
        at && now.getTime() - at.getTime() < TOLD_FOR_MS ? [{ of, at }] : [];
    return [...ifRecent('password', user.passwordResetAt), ...ifRecent('second factor', user.secondFactorResetAt)];
}

export function resetNotice({ of, at }: AdminReset): string {
    return `An administrator reset your ${of} on ${formatDateTime(at)}`;
}
