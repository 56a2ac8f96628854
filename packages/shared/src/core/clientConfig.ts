import { z } from 'zod';

import { defineCall, nothing } from './defineCall';

export const CALL_TIMEOUT_MS = 30_000;

export const clientConfigSchema = z.object({
    projectId: z.string(),
    apiKey: z.string(),
    blobsUrl: z.url(),
    linksUrl: z.url(),
    /** Given only where Auth and Firestore are not at Google's own addresses. */
    authUrl: z.url().optional(),
    firestoreUrl: z.url().optional(),
});
export type ClientConfig = z.output<typeof clientConfigSchema>;

export const configCalls = {
    clientConfig: defineCall('public', nothing, clientConfigSchema),
};
