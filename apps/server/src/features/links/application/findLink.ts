import { isRevocable, linkStandingAt, type LinkSecret, type ShareLink } from '@stowgate/shared';

import { retryLostRaces } from '../../../infrastructure/contention';
import type { ServerParts } from '../../../parts';
import { LinkRefusal } from '../domain/linkRefusal';
import { hashOfToken, isToken } from '../domain/tokens';
import { refreshStop } from './linkAccess';

/** The link behind a token, with its expiry and `stoppedBy` brought up to date. */
export async function findLink(parts: ServerParts, token: string): Promise<{ link: ShareLink; secret: LinkSecret }> {
    const { db, clock } = parts;
    if (!isToken(token)) throw new LinkRefusal('unknown');
    const secret = (await db.linkSecrets.where('tokenHash', '==', hashOfToken(token)).get()).docs[0]?.data();
    if (!secret) throw new LinkRefusal('unknown');

    const link = await retryLostRaces(async () => {
        const stored = await db.shareLinks.doc(secret.id).get();
        const found = stored.data();
        if (!found) throw new LinkRefusal('unknown');
        if (found.state === 'active' && linkStandingAt(found, clock.now()) === 'expired') {
            await stored.ref.update({ state: 'expired' }, { lastUpdateTime: stored.updateTime });
        }
        return found;
    });
    const stoppedBy = isRevocable(link, clock.now()) ? await refreshStop(parts, link) : link.stoppedBy;
    return { link: { ...link, stoppedBy }, secret };
}

export function requireServing(link: ShareLink, now: Date): void {
    const standing = linkStandingAt(link, now);
    if (standing === 'blocked') throw new LinkRefusal(standing, Number(link.blockedUntil) - now.getTime());
    if (standing !== 'active') throw new LinkRefusal(standing);
}
