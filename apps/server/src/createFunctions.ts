import { secondsInDay } from 'date-fns/constants';
import { onCall, onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { callRouter } from './api/callRouter';
import type { Handlers } from './api/handlers';
import { RUNTIME } from './config/runtime';
import { adminHandlers } from './features/admin/api/adminHandlers';
import { fileHandlers } from './features/files/api/fileHandlers';
import { linkHandlers } from './features/links/api/linkHandlers';
import { linksEndpoint } from './features/links/api/linksEndpoint';
import { mfaHandlers } from './features/mfa/api/mfaHandlers';
import { relayHandlers } from './features/relay/api/relayHandlers';
import { reportHandlers } from './features/reports/api/reportHandlers';
import { sessionHandlers } from './features/session/api/sessionHandlers';
import { blobsEndpoint } from './features/transfers/api/blobsEndpoint';
import { transferHandlers } from './features/transfers/api/transferHandlers';
import { userImportHandlers } from './features/userImport/api/userImportHandlers';
import { sweep } from './jobs/sweep';
import type { ServerParts } from './parts';

const handlers: Handlers = {
    clientConfig: ({ settings }) => Promise.resolve(settings.clientConfig),
    ...adminHandlers,
    ...fileHandlers,
    ...linkHandlers,
    ...mfaHandlers,
    ...relayHandlers,
    ...reportHandlers,
    ...sessionHandlers,
    ...transferHandlers,
    ...userImportHandlers,
};

export interface ServerFunctions {
    api: HttpsFunction;
    blobs: HttpsFunction;
    links: HttpsFunction;
    sweep: ScheduleFunction;
}

/** The parts are made on first use, because a deploy loads this code where there are no secrets. */
export function createFunctions(makeParts: () => ServerParts): ServerFunctions {
    const parts = once(makeParts);
    const blobs = once(() => blobsEndpoint(parts()));
    const links = once(() => linksEndpoint(parts()));
    const callable = once(() => onCall({ cors: parts().settings.allowedOrigins }, callRouter(parts(), handlers)));
    return {
        api: onRequest(RUNTIME.api, (request, response) => {
            // Otherwise a browser asks leave again before nearly every call, which doubles its round trips.
            if (request.method === 'OPTIONS') response.set('access-control-max-age', String(secondsInDay));
            return callable()(request, response);
        }),
        blobs: onRequest(RUNTIME.blobs, (request, response) => void blobs()(request, response)),
        links: onRequest(RUNTIME.links, (request, response) => void links()(request, response)),
        sweep: onSchedule(RUNTIME.sweep, () => sweep(parts())),
    };
}

function once<Value>(make: () => Value): () => Value {
    let value: Value | undefined;
    return () => (value ??= make());
}
