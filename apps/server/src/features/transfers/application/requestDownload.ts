import {
    isRefusal,
    Refusal,
    type CallInput,
    type CallOutput,
    type FileContent,
    type StoredFile,
    type TransferEvent,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { readAll, type Ref } from '../../../infrastructure/database';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { logTransfer, transferBy } from '../../audit/application/eventLog';
import { openFiles } from '../../files/application/access';
import { resultForEach } from '../../files/domain/itemResults';
import { issueTicket } from './downloadTickets';

type Row = Pick<TransferEvent, 'id' | 'fileName' | 'sizeBytes'>;

export async function requestDownload(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'requestDownload'>,
): Promise<CallOutput<'requestDownload'>> {
    const fileIds = items.map(({ fileId }) => fileId);
    const files = await openFiles(parts, caller.user, fileIds, 'download');
    const rows = new Map<string, Row>();
    const reply = await resultForEach(items, async ({ downloadId, fileId, versionId }, position) => {
        const file = files[position] ?? new Refusal('not_found');
        if (isRefusal(file)) throw file;
        const { storageRef, sizeBytes, checksum, sourceModifiedMs } = await contentOf(parts, file, versionId);
        // An old id is no way to other content, or to the same content on another device, without a row of its own.
        const id = derivedId('download', caller.user.id, caller.session.deviceId, downloadId, storageRef);
        rows.set(id, { id, fileName: file.name, sizeBytes });
        const ticket = issueTicket(parts, caller, { fileId, storageRef });
        return { ticket, storageRef, sizeBytes, checksum, sourceModifiedMs };
    });
    await logOnce(parts, caller, [...rows.values()]);
    return reply;
}

async function contentOf({ db }: ServerParts, file: StoredFile, versionId: string | undefined): Promise<FileContent> {
    if (versionId === undefined || versionId === file.storageRef) return file;
    const version = (await db.fileVersions.doc(versionId).get()).data();
    if (version?.fileId !== file.id) throw new Refusal('not_found', 'That version no longer exists');
    return version;
}

/** Nearly every download is new, so the log is read only after a commit has met a row that is already there. */
async function logOnce(parts: ServerParts, caller: Caller, rows: Row[]): Promise<void> {
    const { db } = parts;
    let refsToCheck: Ref<TransferEvent>[] = [];
    await retryLostRaces(async () => {
        const logged = await readAll(db, refsToCheck);
        refsToCheck = rows.map(({ id }) => db.transferEvents.doc(id));
        const unlogged = rows.filter((_row, position) => !logged[position]);
        if (unlogged.length === 0) return;
        const batch = db.firestore.batch();
        for (const row of unlogged) logTransfer(parts, batch, { ...row, ...transferBy(caller), direction: 'download' });
        await batch.commit();
    });
}
