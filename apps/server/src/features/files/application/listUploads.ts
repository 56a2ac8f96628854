import { MAX_BATCH_ITEMS, type CallInput, type CallOutput } from '@stowgate/shared';
import { FieldPath } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { unfinishedUploads } from './uploadRecords';

export async function listUploads(
    { db }: ServerParts,
    { user }: Caller,
    { after }: CallInput<'listUploads'>,
): Promise<CallOutput<'listUploads'>> {
    const own = unfinishedUploads(db).where('ownerUserId', '==', user.id).orderBy(FieldPath.documentId());
    const found = await (after ? own.startAfter(after) : own).limit(MAX_BATCH_ITEMS + 1).get();
    const blobs = found.docs.slice(0, MAX_BATCH_ITEMS).map((blob) => blob.data());
    const deviceIds = new Set(blobs.flatMap(({ upload }) => upload?.deviceId ?? []));
    const devices = await readAll(
        db,
        [...deviceIds].map((id) => db.devices.doc(id)),
    );
    const uploads = blobs.flatMap(({ id: uploadId, sizeBytes, touchedAt, upload }) => {
        if (!upload) return [];
        const { folderId, name, deviceId } = upload;
        const deviceName = devices.find((device) => device?.id === deviceId)?.name ?? null;
        return { uploadId, folderId, name, sizeBytes, touchedAt, deviceId, deviceName };
    });
    return { uploads, more: found.size > MAX_BATCH_ITEMS };
}
