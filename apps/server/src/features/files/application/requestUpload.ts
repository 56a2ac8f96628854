import {
    entryNameSchema,
    parseOrRefuse,
    Refusal,
    requireFileSize,
    type CallInput,
    type CallOutput,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { newBlob } from '../../blobs/application/newBlob';
import { resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { loadFolderStanding, openPlace } from './standing';
import { loadUploads, ownUpload, requireOpen, type UploadRecord } from './uploadRecords';
import { requireSpace, reserve } from './usage';

type UploadRequest = CallInput<'requestUpload'>['items'][number];
type Answer = CallOutput<'requestUpload'>['results'][number];

export function requestUpload(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'requestUpload'>,
): Promise<CallOutput<'requestUpload'>> {
    const folderIds = items.map(({ folderId }) => folderId);
    return commitChange(parts.db, async (change) => {
        change.guessAbsent(items.map(({ uploadId }) => parts.db.blobs.doc(uploadId)));
        await Promise.all([loadUploads(change, items), loadFolderStanding(change, caller.user, folderIds)]);
        return resultForEach(items, (item) =>
            admit(parts, change, caller, { ...item, name: parseOrRefuse(entryNameSchema, item.name) }),
        );
    });
}

async function admit(
    parts: ServerParts,
    change: Change,
    { user, session }: Caller,
    request: UploadRequest,
): Promise<Answer> {
    const { uploadId, sizeBytes, ...destination } = request;
    requireFileSize(sizeBytes);
    const earlier = ownUpload(change, user, uploadId);
    if (earlier && !isSameFile(earlier, request)) throw new Refusal('source_changed');
    if (earlier?.upload.outcome) return { state: 'completed', ...earlier.upload.outcome };
    openPlace(change, user, request.folderId, 'upload');
    if (earlier) {
        requireOpen(earlier);
        return { state: 'resumed' };
    }

    await requireSpace(change, user, { [user.id]: sizeBytes });
    reserve(change, user.id, sizeBytes);
    const blob = newBlob(parts, {
        id: uploadId,
        companyId: user.companyId,
        ownerUserId: user.id,
        purpose: 'file',
        sizeBytes,
        upload: { ...destination, deviceId: session.deviceId, outcome: null },
    });
    change.create(parts.db.blobs.doc(uploadId), blob);
    return { state: 'new' };
}

/** Going on with another file under the same id would mix the chunks of the two. */
function isSameFile({ sizeBytes, upload }: UploadRecord, request: UploadRequest): boolean {
    return (
        sizeBytes === request.sizeBytes &&
        upload.sourceModifiedMs === request.sourceModifiedMs &&
        upload.folderId === request.folderId &&
        upload.name === request.name
    );
}
