import { isRefusal } from '@stowgate/shared';
import type { ErrorRequestHandler, Request, Response } from 'express';

import { refusalFor } from '../../../api/errors';
import type { ServerParts } from '../../../parts';
import { LinkRefusal } from '../domain/linkRefusal';
import type { PageRefusal } from '../page/protocol';
import { renderRefusalPage } from '../page/render';

/** Asked for by name, since many HTTP libraries prefer JSON by default and would save it as the file. */
export function wantsJson(request: Request): boolean {
    return request.query.reply === 'json';
}

export function withStatusOf({ status, retryInMs }: LinkRefusal, response: Response): Response {
    if (retryInMs !== undefined) response.set('retry-after', `${Math.ceil(retryInMs / 1000)}`);
    return response.status(status);
}

export function refusalHandler({ settings }: ServerParts): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const refusal = asLinkRefusal(error);
        // Ending the response would make a short file look complete.
        if (response.headersSent) return void response.destroy();

        const { message: heading, advice, concernsPassword } = refusal;
        withStatusOf(refusal, response);
        if (wantsJson(request)) response.json({ heading, advice, concernsPassword } satisfies PageRefusal);
        else response.send(renderRefusalPage(settings, refusal));
    };
}

function asLinkRefusal(error: unknown): LinkRefusal {
    if (error instanceof LinkRefusal) return error;
    if (isRefusal(error, 'not_found')) return new LinkRefusal('stopped');
    return new LinkRefusal(refusalFor(error, 'links').code === 'damaged' ? 'damaged' : 'unavailable');
}
