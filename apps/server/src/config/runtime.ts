import type { HttpsOptions } from 'firebase-functions/https';
import type { ScheduleOptions } from 'firebase-functions/scheduler';

/** What each deployed function is given. */
export const RUNTIME = {
    // Sign-in holds the location database, and each Argon2 hash takes 19 MiB while it runs.
    api: { invoker: 'public', memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 60 },
    // A request is buffered whole before it is sealed, so concurrency is what bounds the memory.
    blobs: { invoker: 'public', memory: '1GiB', cpu: 2, concurrency: 24, timeoutSeconds: 3600 },
    // A download without scripts is one response, however long the file.
    links: { invoker: 'public', memory: '1GiB', cpu: 2, concurrency: 24, timeoutSeconds: 3600 },
    sweep: { schedule: 'every 15 minutes', memory: '1GiB', timeoutSeconds: 840, maxInstances: 1 },
} as const satisfies Record<string, HttpsOptions | ScheduleOptions>;
