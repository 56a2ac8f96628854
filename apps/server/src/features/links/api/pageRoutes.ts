import { downloadsLeft } from '@stowgate/shared';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';

import { callerAddress } from '../../../api/address';
import type { ServerParts } from '../../../parts';
import { canStartAgain } from '../application/openGrant';
import { pressDownload } from '../application/pressDownload';
import { viewLink } from '../application/viewLink';
import { grantAddress, publicAddress } from '../domain/addresses';
import { LinkRefusal } from '../domain/linkRefusal';
import { isToken, newToken } from '../domain/tokens';
import type { PageGrant } from '../page/protocol';
import { renderDownloadPage, renderRefusalPage } from '../page/render';
import { wantsJson, withStatusOf } from './refusalHandler';

const formSchema = z
    .object({ password: z.string().catch(''), press: z.string().refine(isToken).nullable().catch(null) })
    .catch({ password: '', press: null });

type LinkRequest = Request<{ token: string }>;

export function pageRoutes(parts: ServerParts): Router {
    return Router()
        .get('/:token', (request, response) => showPage(parts, request, response))
        .post('/:token', async (request, response) => {
            try {
                await answerPress(parts, request, response);
            } catch (error) {
                if (!(error instanceof LinkRefusal && error.concernsPassword) || wantsJson(request)) throw error;
                const link = await viewLink(parts, request.params.token);
                withStatusOf(error, response).send(
                    renderDownloadPage(parts.settings, link, { passwordFault: error.message }),
                );
            }
        });
}

async function showPage(parts: ServerParts, request: LinkRequest, response: Response): Promise<void> {
    const notes = { unfinishedPath: await unfinishedGrantPath(parts, request) };
    try {
        response.send(renderDownloadPage(parts.settings, await viewLink(parts, request.params.token), notes));
    } catch (error) {
        if (!(error instanceof LinkRefusal)) throw error;
        withStatusOf(error, response).send(renderRefusalPage(parts.settings, error, notes));
    }
}

async function answerPress(parts: ServerParts, request: LinkRequest, response: Response): Promise<void> {
    const { settings } = parts;
    const linkToken = request.params.token;
    const { password, press: pressToken } = formSchema.parse(request.body);
    const ip = callerAddress(request, settings.proxyHops);
    const { grantToken, link } = await pressDownload(parts, { linkToken, pressToken, password, ip });

    const grant = grantAddress(settings, grantToken);
    response.cookie('grant', grantToken, {
        path: publicAddress(settings, linkToken).pathname,
        secure: grant.protocol === 'https:',
        httpOnly: true,
        sameSite: 'lax',
    });
    if (!wantsJson(request)) return response.redirect(303, grant.href);
    response.json({
        grantPath: grant.pathname,
        fileName: link.fileName,
        sizeBytes: link.sizeBytes,
        checksum: link.checksum,
        downloadsLeft: downloadsLeft(link),
        nextPress: newToken(),
    } satisfies PageGrant);
}

/** A closed tab must not use a link up, so a browser is offered its last grant while that is unfinished. */
async function unfinishedGrantPath(parts: ServerParts, request: LinkRequest): Promise<string | null> {
    const grantToken = /(?:^|;\s*)grant=(\w+)/.exec(request.headers.cookie ?? '')?.[1];
    if (!grantToken || !(await canStartAgain(parts, grantToken))) return null;
    return grantAddress(parts.settings, grantToken).pathname;
}
