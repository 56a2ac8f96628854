import { GRANT_LIFE_MS, type LinkDownload, type ShareLink } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { rangeBar, type Grant } from '../domain/grant';
import { LinkRefusal } from '../domain/linkRefusal';
import { hashOfToken, isToken } from '../domain/tokens';
import { currentStop } from './linkAccess';

export async function findDownload({ db }: ServerParts, grantToken: string): Promise<Omit<Grant, 'blob'>> {
    const download = isToken(grantToken) && (await db.linkDownloads.doc(hashOfToken(grantToken)).get()).data();
    const link = download && (await db.shareLinks.doc(download.linkId).get()).data();
    if (!download || !link) throw new LinkRefusal('unknown');
    return { download, link };
}

export async function openGrant(parts: ServerParts, grantToken: string): Promise<Grant> {
    const { download, link } = await findDownload(parts, grantToken);
    const [stored] = await Promise.all([parts.db.blobs.doc(link.storageRef).get(), requireLive(parts, download, link)]);
    const blob = stored.data();
    if (!blob) throw new LinkRefusal('stopped');
    return { download, link, blob };
}

/** Refuses if the grant has ended since it was opened. */
export async function recheckGrant(parts: ServerParts, { download, link }: Grant): Promise<void> {
    await requireLive(parts, download, (await parts.db.shareLinks.doc(link.id).get()).data() ?? link);
}

/** True if the download did not finish, and could still be fetched whole. */
export async function canStartAgain(parts: ServerParts, grantToken: string): Promise<boolean> {
    try {
        const grant = await openGrant(parts, grantToken);
        const whole = { start: 0, end: grant.link.sizeBytes };
        return !grant.download.deliveredAt && !rangeBar(grant, whole, parts.clock.now());
    } catch (error) {
        if (error instanceof LinkRefusal) return false;
        throw error;
    }
}

/** A grant outlives its link's count, expiry and password block, so that a download once begun can finish. */
async function requireLive(parts: ServerParts, download: LinkDownload, link: ShareLink): Promise<void> {
    if (link.state === 'revoked') throw new LinkRefusal('revoked');
    if (parts.clock.now().getTime() - download.at.getTime() >= GRANT_LIFE_MS) throw new LinkRefusal('grant_lapsed');
    if (await currentStop(parts, link)) throw new LinkRefusal('stopped');
}
