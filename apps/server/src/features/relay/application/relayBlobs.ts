import type { BlobRecord } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { removeBlob } from '../../blobs/application/removeBlob';

const MAX_RELAY_BLOBS_A_USER = 16;

export async function endRelayBlob(parts: ServerParts, blob: BlobRecord): Promise<void> {
    const ended = { state: 'dead', touchedAt: parts.clock.now() } as const;
    await parts.db.blobs.doc(blob.id).update(ended);
    await removeBlob(parts, { ...blob, ...ended });
}

/** The most recently used first. */
export async function openRelayBlobs({ db }: ServerParts, ownerUserId?: string): Promise<BlobRecord[]> {
    const open = db.blobs.where('purpose', '==', 'relay').where('state', '==', 'open');
    const found = await (ownerUserId ? open.where('ownerUserId', '==', ownerUserId) : open).get();
    return found.docs.map((blob) => blob.data()).sort((a, b) => b.touchedAt.getTime() - a.touchedAt.getTime());
}

/** Makes room for one more. These blobs are outside the quota, so abandoned ones must not pile up. */
export async function endSurplusRelayBlobs(parts: ServerParts, ownerUserId: string): Promise<void> {
    const surplus = (await openRelayBlobs(parts, ownerUserId)).slice(MAX_RELAY_BLOBS_A_USER - 1);
    await Promise.all(surplus.map((blob) => endRelayBlob(parts, blob)));
}
