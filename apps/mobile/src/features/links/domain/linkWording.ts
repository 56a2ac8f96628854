import {
    countOf,
    formatDate,
    formatDateTime,
    linkStandingAt,
    type LinkStop,
    type Receipt,
    type ShareLink,
} from '@stowgate/shared';

const STOP_REASONS: Record<LinkStop, string> = {
    creator_locked: "Stopped while its creator's account is locked",
    right_lost: 'Stopped: its creator no longer has the right to share this file',
    file_deleted: 'Stopped: the file is in Trash or was deleted',
};

/** Why a link that has not ended serves nothing at present. */
export function holdReason(link: ShareLink, now: Date): string | null {
    const standing = linkStandingAt(link, now);
    if (standing === 'stopped' && link.stoppedBy) return STOP_REASONS[link.stoppedBy];
    if (standing === 'blocked' && link.blockedUntil) {
        return `Blocked until ${formatDateTime(link.blockedUntil)} after too many wrong passwords`;
    }
    return null;
}

export function downloadsUsed({ downloads, maxDownloads }: ShareLink): string {
    return maxDownloads === null
        ? `${countOf(downloads, 'download')}, no limit`
        : `${downloads} of ${countOf(maxDownloads, 'download')}`;
}

export function expiryVerb({ expiresAt }: ShareLink, now: Date): string {
    return expiresAt <= now ? 'Expired' : 'Expires';
}

export function linkSummary(link: ShareLink, now: Date): string {
    return `${expiryVerb(link, now)} ${formatDate(link.expiresAt)} · ${downloadsUsed(link)}`;
}

export function receiptLabel({ outcome, percent }: Receipt): string {
    return { delivered: 'Delivered', running: `Downloading, ${percent}%`, stopped: `Stopped at ${percent}%` }[outcome];
}
