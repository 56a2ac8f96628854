import {
    CHUNK_BYTES,
    idSchema,
    isRefusal,
    Refusal,
    RELAY_SILENCE_MS,
    totalRangeLength,
    type BlobRecord,
    type Chunk,
    type RefusedItem,
    type WantedRange,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { readRange } from '../../blobs/application/readRange';
import { idleMs } from '../../blobs/domain/blobLife';
import { openFiles } from '../../files/application/access';
import { readTicket } from './downloadTickets';
import { eachItem } from './eachItem';
import { ownBlob, pcStopped } from './uploadAccess';

export async function serveRanges(
    parts: ServerParts,
    caller: Caller,
    wanted: WantedRange[],
): Promise<(Chunk | RefusedItem)[]> {
    if (totalRangeLength(wanted) > CHUNK_BYTES) {
        throw new Refusal('over_limit', `Ask for at most ${CHUNK_BYTES} bytes in one request`);
    }
    const ticketed = await ticketedBlobs(parts, caller, new Set(wanted.map(({ ref }) => ref)));
    return eachItem(caller, wanted, async (range) => {
        if (idSchema.safeParse(range.ref).success) return readRelayed(parts, caller, range);
        const blob = ticketed.get(range.ref) ?? unlogged();
        if (isRefusal(blob)) throw blob;
        return readRange(parts, blob, range);
    });
}

/** A ticket proves only that the download was logged. The right to the file, and Trash, are checked as they are now. */
async function ticketedBlobs(
    parts: ServerParts,
    caller: Caller,
    refs: Set<string>,
): Promise<Map<string, BlobRecord | Refusal>> {
    const tickets = [...refs].flatMap((ref) => {
        const ticket = readTicket(parts, caller, ref);
        return ticket ? { ...ticket, ref } : [];
    });
    const fileIds = tickets.map(({ fileId }) => fileId);
    const blobRefs = tickets.map(({ storageRef }) => parts.db.blobs.doc(storageRef));
    const [files, blobs] = await Promise.all([
        openFiles(parts, caller.user, fileIds, 'download'),
        readAll(parts.db, blobRefs),
    ]);
    return new Map(
        tickets.map(({ ref }, position): [string, BlobRecord | Refusal] => {
            const [file, blob] = [files[position], blobs[position]];
            if (isRefusal(file)) return [ref, file];
            return [ref, blob?.state === 'whole' ? blob : new Refusal('not_found')];
        }),
    );
}

async function readRelayed(parts: ServerParts, caller: Caller, range: WantedRange): Promise<Chunk> {
    const record = (await parts.db.blobs.doc(range.ref).get()).data();
    if (record?.ownerUserId !== caller.user.id) throw pcStopped();
    if (record.purpose !== 'relay') throw unlogged();
    const blob = ownBlob(caller, record);
    return readRange(parts, blob, range).catch((error: unknown) => {
        const isSilent = idleMs(blob, parts.clock.now()) > RELAY_SILENCE_MS;
        throw isRefusal(error, 'not_ready') && isSilent ? pcStopped() : error;
    });
}

function unlogged(): Refusal {
    return new Refusal('forbidden', 'Start the download again');
}
