import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { endRelayBlob } from './relayBlobs';

export async function endPcDownload(
    parts: ServerParts,
    { user }: Caller,
    { blobId }: CallInput<'endPcDownload'>,
): Promise<void> {
    const blob = (await parts.db.blobs.doc(blobId).get()).data();
    if (blob?.purpose === 'relay' && blob.ownerUserId === user.id) await endRelayBlob(parts, blob);
}
