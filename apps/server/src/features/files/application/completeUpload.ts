import { randomUUID } from 'node:crypto';

import {
    isRefusal,
    Refusal,
    type CallInput,
    type CallOutput,
    type FileContent,
    type StoredFile,
    type Uploaded,
    type UploadIntent,
    type User,
} from '@stowgate/shared';
import pLimit from 'p-limit';

import type { Caller } from '../../../api/caller';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { logTransfer, transferBy } from '../../audit/application/eventLog';
import { finishBlob, receiptFor } from '../../blobs/application/finishBlob';
import { mimeOf, newEntryFields, type Place } from '../domain/entry';
import { asRefusal, orRefusal, resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { claimDoc, claimName, claimOn, freeName } from './nameClaims';
import { holdPlace, loadFolderStanding, openPlace } from './standing';
import { loadUploads, ownUpload, requireOpen, type UploadRecord } from './uploadRecords';
import { charge, reserve } from './usage';
import { dropSurplusVersions, loadVersions, swapContent } from './versions';

const BLOBS_AT_ONCE = 32;

type Completion = CallInput<'completeUpload'>['items'][number];
type Arrival = { item: Completion; blob: UploadRecord };
/** What the store said of each item: null if its bytes are whole. It outlasts a lost race, so is asked once. */
type Verdicts = Map<Completion, Refusal | null>;

export function completeUpload(
    parts: ServerParts,
    caller: Caller,
    { items }: CallInput<'completeUpload'>,
): Promise<CallOutput<'completeUpload'>> {
    const verdicts: Verdicts = new Map();
    return commitChange(parts.db, async (change) => {
        await loadUploads(change, items);
        const arrivals = items.flatMap((item) => {
            const blob = orRefusal(() => ownUpload(change, caller.user, item.uploadId));
            return !isRefusal(blob) && blob?.state === 'open' ? { item, blob } : [];
        });
        await Promise.all([
            checkBytes(parts, arrivals, verdicts),
            loadDestinations(
                change,
                caller.user,
                arrivals.map(({ blob }) => blob.upload),
            ),
        ]);
        const answer = await resultForEach(items, (item) => complete(parts, change, caller, item, verdicts));
        await dropSurplusVersions(change);
        return answer;
    });
}

async function checkBytes(parts: ServerParts, arrivals: Arrival[], verdicts: Verdicts): Promise<void> {
    const unchecked = arrivals.filter(
        ({ item, blob }) => !verdicts.has(item) && item.receipt !== receiptFor(blob, item.checksum),
    );
    await pLimit(BLOBS_AT_ONCE).map(unchecked, async ({ item, blob }) => {
        verdicts.set(item, await finishBlob(parts, blob, item.checksum).then(() => null, asRefusal));
    });
}

async function loadDestinations(change: Change, user: User, uploads: UploadIntent[]): Promise<void> {
    const folderIds = uploads.map(({ folderId }) => folderId);
    change.guessAbsent(uploads.map(({ folderId, name }) => claimDoc(change.db, folderId, name)));
    const [targets] = await Promise.all([
        Promise.all(uploads.map((upload) => targetOf(change, upload))),
        loadFolderStanding(change, user, folderIds),
    ]);
    await loadVersions(
        change,
        targets.flatMap(({ replaces }) => replaces ?? []),
    );
}

/** The name that an upload gets, and the file whose content it replaces, if any. A folder is never replaced. */
async function targetOf(
    change: Change,
    { folderId, name, onClash }: UploadIntent,
): Promise<{ name: string; replaces?: StoredFile }> {
    const claim = onClash === 'replace' ? await claimOn(change, folderId, name) : undefined;
    if (claim?.holder.kind === 'file') {
        // The file is read after its claim, and may have left the name in between.
        change.hold(change.db.nameClaims.doc(claim.id));
        const replaces = await change.get(change.db.files.doc(claim.holder.id));
        if (replaces) return { name: replaces.name, replaces };
    }
    return { name: await freeName(change, folderId, name) };
}

async function complete(
    parts: ServerParts,
    change: Change,
    caller: Caller,
    item: Completion,
    verdicts: Verdicts,
): Promise<Uploaded> {
    const { user } = caller;
    const { uploadId, checksum } = item;
    const blob = ownUpload(change, user, uploadId);
    if (!blob) throw new Refusal('not_found', 'There is no such upload');
    const { upload, sizeBytes } = blob;
    if (upload.outcome) {
        if (blob.checksum !== checksum) throw new Refusal('conflict', 'This upload was completed with other content');
        return upload.outcome;
    }
    requireOpen(blob);
    const place = openPlace(change, user, upload.folderId, 'upload');
    const fault = verdicts.get(item);
    if (fault) throw fault;

    const outcome = await storeAsFile(change, place, upload, {
        sizeBytes,
        checksum,
        storageRef: uploadId,
        sourceModifiedMs: upload.sourceModifiedMs,
        uploadedBy: user.id,
        uploadedByName: user.name,
        updatedAt: parts.clock.now(),
    });
    reserve(change, user.id, -sizeBytes);
    change.update(parts.db.blobs.doc(uploadId), { state: 'whole', checksum, upload: { ...upload, outcome } });
    logTransfer(parts, change.batch, {
        ...transferBy(caller),
        // The row outlives the blob's record, after which a client could use the same upload id again.
        id: derivedId('upload', uploadId, blob.key.data),
        direction: 'upload',
        fileName: outcome.name,
        sizeBytes,
    });
    return outcome;
}

async function storeAsFile(
    change: Change,
    place: Place,
    upload: UploadIntent,
    content: FileContent,
): Promise<Uploaded> {
    const { name, replaces } = await targetOf(change, upload);
    holdPlace(change, place);
    if (replaces) {
        swapContent(change, replaces, content);
        return { fileId: replaces.id, name };
    }
    const file: StoredFile = {
        ...newEntryFields(randomUUID(), name, place),
        ...content,
        folderId: place.folder.id,
        mime: mimeOf(name),
        revision: 0,
    };
    change.create(change.db.files.doc(file.id), file);
    claimName(change, file);
    charge(change, file.uploadedBy, file.sizeBytes);
    return { fileId: file.id, name };
}
