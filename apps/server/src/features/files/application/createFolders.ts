import { randomUUID } from 'node:crypto';

import {
    entryNameSchema,
    mayCreateFolder,
    parseOrRefuse,
    Refusal,
    requireFolderDepth,
    type CallInput,
    type CallOutput,
    type Folder,
    type User,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { newEntryFields, type Place } from '../domain/entry';
import { resultForEach } from '../domain/itemResults';
import { commitChange, type Change } from '../infrastructure/change';
import { recordLevels } from './depth';
import { claimName, claimOn, nameTaken } from './nameClaims';
import { holdPlace, loadFolderStanding, openPlace } from './standing';

type Wanted = CallInput<'ensureFolders'>['items'][number];

export function createFolder(
    parts: ServerParts,
    { user }: Caller,
    wanted: CallInput<'createFolder'>,
): Promise<CallOutput<'createFolder'>> {
    const { parentId, name, requestId } = wanted;
    return commitChange(parts.db, async (change) => {
        await loadAhead(change, user, [wanted]);
        const place = openPlace(change, user, parentId, 'upload');
        const claim = await claimOn(change, parentId, name);
        if (claim && claim.requestId !== requestId) throw nameTaken(name);
        return { folderId: claim?.holder.id ?? (await addFolder(parts, change, user, place, wanted)) };
    });
}

export function ensureFolders(
    parts: ServerParts,
    { user }: Caller,
    { items }: CallInput<'ensureFolders'>,
): Promise<CallOutput<'ensureFolders'>> {
    return commitChange(parts.db, async (change) => {
        await loadAhead(change, user, items);
        return resultForEach(items, async (item) => {
            const name = parseOrRefuse(entryNameSchema, item.name);
            const place = openPlace(change, user, item.parentId, 'upload');
            const holder = (await claimOn(change, item.parentId, name))?.holder;
            if (holder?.kind === 'file') throw new Refusal('conflict', `"${name}" is a file, not a folder`);
            return { folderId: holder?.id ?? (await addFolder(parts, change, user, place, { name })) };
        });
    });
}

async function loadAhead(change: Change, user: User, items: Wanted[]): Promise<void> {
    const parentIds = items.map(({ parentId }) => parentId);
    const claims = items.map(({ parentId, name }) => claimOn(change, parentId, name));
    await Promise.all([loadFolderStanding(change, user, parentIds), ...claims]);
}

async function addFolder(
    { db, clock }: ServerParts,
    change: Change,
    user: User,
    place: Place,
    { name, requestId }: { name: string; requestId?: string },
): Promise<string> {
    const { id: parentId, kind, ownerUserId } = place.folder;
    const group = kind === 'shared' && user.groupId ? await change.get(db.groups.doc(user.groupId)) : null;
    if (!mayCreateFolder(group ?? null, kind, 'upload')) {
        throw new Refusal('forbidden', "You don't have permission to create folders here");
    }
    requireFolderDepth(place.path.length);
    const folder: Folder = {
        ...newEntryFields(randomUUID(), name, place),
        parentId,
        kind,
        ownerUserId,
        createdBy: user.id,
        createdByName: user.name,
        updatedAt: clock.now(),
        levelsBelow: 0,
    };
    holdPlace(change, place);
    recordLevels(change, place, 0);
    change.create(db.folders.doc(folder.id), folder);
    claimName(change, folder, requestId);
    return folder.id;
}
