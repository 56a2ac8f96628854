import { DAY_MS } from '../wording';
import type { LinkState, ShareLink } from './documents';

/** How long a counted download can be resumed. */
export const GRANT_LIFE_MS = DAY_MS;

/** A link's state as people see it, with what keeps an active link from serving. */
export type LinkStanding = LinkState | 'stopped' | 'blocked';

export const LINK_STANDING_LABELS: Record<LinkStanding, string> = {
    active: 'Active',
    expired: 'Expired',
    exhausted: 'Exhausted',
    revoked: 'Revoked',
    stopped: 'Stopped',
    blocked: 'Blocked',
};

/** The checks that come before the password, in their order: state, expiry, count. */
export function linkStandingAt(link: ShareLink, now: Date): LinkStanding {
    if (link.state !== 'active') return link.state;
    if (link.expiresAt <= now) return 'expired';
    if (downloadsLeft(link) === 0) return 'exhausted';
    if (link.stoppedBy) return 'stopped';
    return link.blockedUntil && now < link.blockedUntil ? 'blocked' : 'active';
}

/** Null for a link without a limit. */
export function downloadsLeft({ downloads, maxDownloads }: ShareLink): number | null {
    return maxDownloads === null ? null : Math.max(maxDownloads - downloads, 0);
}

/** True while the link, or a download begun from it, could still hand out a byte. */
export function isRevocable(link: ShareLink, now: Date): boolean {
    if (link.state === 'revoked') return false;
    return (link.state === 'active' && now < link.expiresAt) || (link.grantsUntil !== null && now < link.grantsUntil);
}
