import { z } from 'zod';

import { defineCall, idSchema, momentSchema } from '../core';

export const MAX_LINK_DOWNLOADS = 999;
export const MAX_LINK_DAYS = 30;
export const DEFAULT_LINK_DAYS = 7;
export const MAX_REFRESHED_LINKS = 200;
const MAX_LINK_PASSWORD_CHARS = 128;

/** What a sender chooses. A null password is none, and a null maximum is unlimited. */
export const linkTermsSchema = z.object({
    password: z
        .string()
        .min(1, 'Enter a password')
        .max(MAX_LINK_PASSWORD_CHARS, `Use at most ${MAX_LINK_PASSWORD_CHARS} characters`)
        .regex(/^\P{Cc}*$/u, 'Use only characters that a recipient can type')
        .nullable()
        .default(null),
    maxDownloads: z
        .int(`Enter a whole number from 1 to ${MAX_LINK_DOWNLOADS}`)
        .min(1)
        .max(MAX_LINK_DOWNLOADS)
        .nullable()
        .default(null),
    /** A length of time, so that only the server's clock decides when it ends. */
    days: z.int(`Enter a whole number from 1 to ${MAX_LINK_DAYS}`).min(1).max(MAX_LINK_DAYS).default(DEFAULT_LINK_DAYS),
});

export const linkCalls = {
    /** Asking again with the same `linkId` gives the same link. Strict, or a misspelt limit would be no limit. */
    createLink: defineCall(
        'staff',
        linkTermsSchema.extend({ linkId: idSchema.optional(), fileId: idSchema }).strict(),
        z.object({ linkId: idSchema, url: z.url(), expiresAt: momentSchema }),
    ),
    /** For the link's creator or an admin. It also ends the downloads that are under way. */
    revokeLink: defineCall('staff', z.object({ linkId: idSchema }), z.void()),
    /** Brings each link's `stoppedBy` up to date. */
    refreshLinks: defineCall(
        'staff',
        z.object({
            linkIds: z
                .array(idSchema)
                .max(MAX_REFRESHED_LINKS, `Send at most ${MAX_REFRESHED_LINKS} links in one call`),
        }),
        z.void(),
    ),
};
