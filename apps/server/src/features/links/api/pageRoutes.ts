import { downloadsLeft } from '@stowgate/shared';
import { Router, type Request } from 'express';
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

const formSchema = z.object({ password: z.string().catch(''), press: z.string().refine(isToken).catch(newToken) });

export function pageRoutes(parts: ServerParts): Router {
    const { settings } = parts;

    /** A closed tab must not use a link up, so a browser is offered its last grant while that is unfinished. */
    async function unfinishedGrantPath(request: Request): Promise<string | null> {
        const grantToken = /(?:^|;\s*)grant=(\w+)/.exec(request.headers.cookie ?? '')?.[1];
        return grantToken && (await canStartAgain(parts, grantToken))
            ? grantAddress(settings, grantToken).pathname
            : null;
    }

    return Router()
        .get('/:token', async (request, response) => {
            const unfinishedPath = await unfinishedGrantPath(request);
            try {
                response.send(
                    renderDownloadPage(settings, await viewLink(parts, request.params.token), { unfinishedPath }),
                );
            } catch (error) {
                if (!(error instanceof LinkRefusal)) throw error;
                withStatusOf(error, response).send(renderRefusalPage(settings, error, { unfinishedPath }));
            }
        })
        .post('/:token', async (request, response) => {
            const linkToken = request.params.token;
            const { password, press: pressToken } = formSchema.safeParse(request.body).data ?? formSchema.parse({});
            const ip = callerAddress(request, settings.proxyHops);
            try {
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
            } catch (error) {
                if (!(error instanceof LinkRefusal && error.concernsPassword) || wantsJson(request)) throw error;
                const page = renderDownloadPage(settings, await viewLink(parts, linkToken), {
                    passwordFault: error.message,
                });
                withStatusOf(error, response).send(page);
            }
        });
}
