import { pcPathNames, type CallInput, type CallOutput } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { logTransfer, transferBy } from '../../audit/application/eventLog';
import { askPc } from './askPc';

/** The caller learns the blob's id only once the download is in the log. */
export async function requestPcFile(
    parts: ServerParts,
    caller: Caller,
    { requestId, deviceId, path, offset }: CallInput<'requestPcFile'>,
): Promise<CallOutput<'requestPcFile'>> {
    const { id: blobId, answer } = await askPc(parts, caller, deviceId, { kind: 'file', path, offset });
    const { sizeBytes, modifiedMs } = answer;
    const contentId = derivedId('pcFile', deviceId, path, String(sizeBytes), String(modifiedMs));

    // The content is part of the row's id, so that reusing a request's id cannot fetch another file unlogged.
    const id = derivedId('pcDownload', caller.session.deviceId, requestId, contentId);
    await retryLostRaces(async () => {
        if ((await parts.db.transferEvents.doc(id).get()).exists) return;
        const batch = parts.db.firestore.batch();
        const fileName = pcPathNames(path).at(-1) ?? path;
        logTransfer(parts, batch, { ...transferBy(caller), id, direction: 'download', fileName, sizeBytes });
        await batch.commit();
    });
    return { blobId, sizeBytes: sizeBytes - offset, contentId };
}
