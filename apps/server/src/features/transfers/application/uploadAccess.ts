import { Refusal, REMOTE_ACCESS_OFF, type BlobRecord } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';

/** Someone else's upload looks like none at all. */
export function ownBlob({ user, company }: Caller, blob: BlobRecord | undefined): BlobRecord {
    if (blob?.ownerUserId !== user.id) throw new Refusal('not_found', 'There is no such upload');
    if (blob.purpose === 'relay' && !company.remoteAccess) throw new Refusal('forbidden', REMOTE_ACCESS_OFF);
    if (blob.state === 'dead') {
        throw blob.purpose === 'relay' ? pcStopped() : new Refusal('not_found', 'This upload was cancelled');
    }
    return blob;
}

export function pcStopped(): Refusal {
    return new Refusal('pc_offline', 'The PC stopped sending the file');
}
