import { MINUTE_MS } from '@stowgate/shared';
import express, { type Express, type RequestHandler } from 'express';

import { limitEachAddress } from '../../../api/rateLimit';
import type { ServerParts } from '../../../parts';
import { publicAddress } from '../domain/addresses';
import { LinkRefusal } from '../domain/linkRefusal';
import { PAGE_ASSETS } from '../page/assets';
import { grantRoutes } from './grantRoutes';
import { pageRoutes } from './pageRoutes';
import { refusalHandler } from './refusalHandler';

const PAGE_REQUESTS_PER_MINUTE = 600;
const GRANT_REQUESTS_PER_MINUTE = 6_000;

const SAFETY_HEADERS = {
    'cache-control': 'no-store, no-transform',
    'content-security-policy': [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        'img-src data:',
        "connect-src 'self'",
        // The service worker's download starts in a frame.
        "frame-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ].join('; '),
    'cross-origin-resource-policy': 'same-origin',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
    'x-robots-tag': 'noindex, nofollow, noarchive',
};

/** The public side of links: the page, its assets, and the grants that it hands out. */
export function linksEndpoint(parts: ServerParts): Express {
    const { settings } = parts;
    const routes = express.Router();
    for (const name of Object.values(PAGE_ASSETS)) {
        routes.get(`/assets/${name}`, (_request, response) => response.sendFile(name, { root: settings.assetsDir }));
    }
    routes.use('/grants', limitedTo(parts, GRANT_REQUESTS_PER_MINUTE), grantRoutes(parts));
    routes.use(limitedTo(parts, PAGE_REQUESTS_PER_MINUTE), pageRoutes(parts));

    // Some proxies pass the path of `linksUrl` on, and others strip it.
    const mountPaths = [publicAddress(settings, '').pathname, '/'];
    const app = express().disable('x-powered-by').disable('etag');
    app.use((_request, response, next) => {
        response.set(SAFETY_HEADERS);
        next();
    });
    for (const mountPath of new Set(mountPaths)) app.use(mountPath, routes);
    return app.use((_request, _response, next) => next(new LinkRefusal('unknown'))).use(refusalHandler(parts));
}

function limitedTo({ settings }: ServerParts, perMinute: number): RequestHandler {
    const count = limitEachAddress(settings, perMinute, () => new LinkRefusal('too_many_requests', MINUTE_MS));
    return (request, _response, next) => count(request).then(next);
}
