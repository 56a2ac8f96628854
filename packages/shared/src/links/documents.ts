import { z } from 'zod';

import { byteCountSchema, digestSchema, idSchema, momentSchema, sealedSchema } from '../core';

const linkStateSchema = z.enum(['active', 'expired', 'exhausted', 'revoked']);
export type LinkState = z.output<typeof linkStateSchema>;

/** What holds a link back from outside. Unlike a state, each of these can be undone. */
const linkStopSchema = z.enum(['creator_locked', 'right_lost', 'file_deleted']);
export type LinkStop = z.output<typeof linkStopSchema>;

const keptSchema = z.object({
    id: idSchema,
    /** Firestore's TTL policy removes the document after this moment. */
    expireAt: momentSchema,
});

const shareLinkSchema = keptSchema.extend({
    companyId: idSchema,
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: momentSchema,
    fileId: idSchema,
    /** The name, size and contents are those of the version that was shared. */
    fileName: z.string(),
    sizeBytes: byteCountSchema,
    storageRef: z.string(),
    checksum: digestSchema,
    hasPassword: z.boolean(),
    maxDownloads: z.int().nullable(),
    downloads: z.int(),
    /** How many of the downloads arrived whole. */
    deliveries: z.int(),
    expiresAt: momentSchema,
    state: linkStateSchema,
    /** As of the last visit or `refreshLinks`. It is only ever shown: each download checks for itself. */
    stoppedBy: linkStopSchema.nullable(),
    wrongPasswordsAt: z.array(momentSchema),
    blockedUntil: momentSchema.nullable(),
    /** When the last download can no longer be resumed. */
    grantsUntil: momentSchema.nullable(),
});
export type ShareLink = z.output<typeof shareLinkSchema>;

/** Shares its link's id. No client reads it. */
const linkSecretSchema = keptSchema.extend({
    tokenHash: z.string(),
    /** Kept so that a repeated `createLink` gives the same address. */
    token: sealedSchema,
    passwordHash: z.string().nullable(),
});
export type LinkSecret = z.output<typeof linkSecretSchema>;

/** One counted download. Its id is a hash of its grant's token, which is stored nowhere. */
const linkDownloadSchema = keptSchema.extend({
    companyId: idSchema,
    linkId: idSchema,
    /** The link's creator. */
    createdBy: idSchema,
    /** 1 for a link's first download. */
    serial: z.int(),
    /** A hash that both clicks of a double click share. */
    pressHash: z.string(),
    at: momentSchema,
    /** When bytes last moved, or null once the download is known to have ended. */
    activeAt: momentSchema.nullable(),
    /** Every byte that has gone out or is about to, repeats included. */
    spentBytes: z.int(),
    /** The parts of the file that reached the recipient, in order and apart. */
    reached: z.array(z.object({ start: byteCountSchema, end: byteCountSchema })),
    deliveredAt: momentSchema.nullable(),
    /** A second click makes a browser drop what the first one fetched, so until then the file may go out again. */
    restartUntil: momentSchema.nullable(),
});
export type LinkDownload = z.output<typeof linkDownloadSchema>;

export const linkCollections = {
    shareLinks: shareLinkSchema,
    linkSecrets: linkSecretSchema,
    linkDownloads: linkDownloadSchema,
};
