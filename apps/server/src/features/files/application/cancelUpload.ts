import type { CallInput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitChange } from '../infrastructure/change';
import { abandonUpload, loadUploads, ownUpload } from './uploadRecords';

/** An upload that is unknown, finished or already cancelled is left as it is. */
export function cancelUpload(
    { db }: ServerParts,
    { user }: Caller,
    { items }: CallInput<'cancelUpload'>,
): Promise<void> {
    return commitChange(db, async (change) => {
        await loadUploads(change, items);
        for (const { uploadId } of items) {
            const blob = ownUpload(change, user, uploadId);
            if (blob?.state === 'open') abandonUpload(change, blob);
        }
    });
}
