import type { BlobRecord, ByteRange, LinkDownload, ShareLink } from '@stowgate/shared';

import type { LinkRefusalReason } from './linkRefusal';

const COPIES_PER_GRANT = 2;

/** The right to fetch one counted download. */
export interface Grant {
    download: LinkDownload;
    link: ShareLink;
    blob: BlobRecord;
}

export function canAfford({ spentBytes }: LinkDownload, { sizeBytes }: ShareLink, bytes: number): boolean {
    return spentBytes + bytes <= COPIES_PER_GRANT * sizeBytes;
}

/** Why the grant will not send `range`: these two limits keep it from serving as a link without a count. */
export function rangeBar({ download, link }: Grant, range: ByteRange, now: Date): LinkRefusalReason | null {
    const mayRestart = !download.deliveredAt || (download.restartUntil !== null && now < download.restartUntil);
    if (range.start === 0 && !mayRestart) return 'grant_delivered';
    return canAfford(download, link, range.end - range.start) ? null : 'grant_spent';
}
