import {
    allows,
    folderAccessId,
    highestRight,
    Refusal,
    type EntryRef,
    type Folder,
    type FolderAccess,
    type Right,
    type User,
} from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';

import type { Database, Ref } from '../../../infrastructure/database';
import { parentIdOf, type Entry, type Place } from '../domain/entry';
import type { Change } from '../infrastructure/change';
import type { Reading } from '../infrastructure/reading';

export function entryDoc(db: Database, { kind, id }: EntryRef): Ref<Entry> {
    return (kind === 'file' ? db.files : db.folders).doc(id) as Ref<Entry>;
}

export function entriesIn(db: Database, list: 'files' | 'folders'): Query<Entry, Entry> {
    return db[list] as Query<Entry, Entry>;
}

export function principalIdsOf(user: User): string[] {
    return user.groupId ? [user.id, user.groupId] : [user.id];
}

function grantDocs(db: Database, user: User, rootId: string): Ref<FolderAccess>[] {
    if (rootId === user.myBoxId) return [];
    return principalIdsOf(user).map((principalId) => db.folderAccess.doc(folderAccessId(rootId, principalId)));
}

export function heldRight(reading: Reading, user: User, rootId: string): Right | null {
    if (rootId === user.myBoxId) return user.role === 'guest' ? null : 'upload';
    return highestRight(grantDocs(reading.db, user, rootId).flatMap((ref) => reading.peek(ref)?.right ?? []));
}

/** Loads all that the checks below look at: two round trips for any number of entries at any depth. */
export async function loadStanding(reading: Reading, user: User, items: EntryRef[]): Promise<Entry[]> {
    const found = await Promise.all(items.map((item) => reading.get(entryDoc(reading.db, item))));
    const entries = found.flatMap((entry) => (entry?.companyId === user.companyId ? entry : []));
    await loadAbove(reading, user, entries);
    return entries;
}

export async function loadFolderStanding(reading: Reading, user: User, folderIds: string[]): Promise<void> {
    await loadStanding(
        reading,
        user,
        [...new Set(folderIds)].map((id) => ({ kind: 'folder', id })),
    );
}

/** A hint that a move has made stale leads to the moved folder, whose own hint is good: one more round trip. */
export async function loadAbove(reading: Reading, user: User, entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    const { db } = reading;
    const rootIds = new Set(entries.map(({ rootId }) => rootId));
    const parentIds = new Set(entries.flatMap((entry) => parentIdOf(entry) ?? []));
    const folderIds = new Set([...parentIds, ...entries.flatMap(({ pathHint }) => pathHint)]);
    await reading.load([
        ...[...rootIds].flatMap((rootId) => grantDocs(db, user, rootId)),
        ...[...folderIds].map((id) => db.folders.doc(id)),
    ]);
    const highest = [...parentIds].flatMap((id) => loadedPath(reading, id).slice(0, 1));
    await loadAbove(
        reading,
        user,
        highest.filter(({ parentId }) => parentId && !reading.knows(db.folders.doc(parentId))),
    );
}

/** Null if the folder, or one above it, is in Trash or gone. */
export function livePlace(reading: Reading, folderId: string): Place | null {
    const path = loadedPath(reading, folderId);
    const folder = path.at(-1);
    return folder && path[0]?.parentId === null && path.every(({ deletedAt }) => !deletedAt) ? { folder, path } : null;
}

/** The entry, in Trash or not, if the user holds `needed` on its root. */
export function permitted<Found extends Entry>(reading: Reading, user: User, ref: Ref<Found>, needed: Right): Found {
    const entry = reading.peek(ref);
    if (entry?.companyId !== user.companyId) throw new Refusal('not_found');
    if (!allows(heldRight(reading, user, entry.rootId), needed)) throw new Refusal('forbidden');
    return entry;
}

export function openPlace(reading: Reading, user: User, folderId: string, needed: Right): Place {
    return requirePlace(reading, permitted(reading, user, reading.db.folders.doc(folderId), needed).id);
}

/** The place that holds an entry, unless the entry is in Trash. */
export function placeOf(reading: Reading, entry: Entry): Place {
    if (entry.deletedAt) throw new Refusal('not_found');
    return requirePlace(reading, requireParentId(entry));
}

export function requireParentId(entry: Entry): string {
    const parentId = parentIdOf(entry);
    if (!parentId) throw new Refusal('forbidden', `"${entry.name}" cannot be renamed, moved or deleted here`);
    return parentId;
}

/**
 * Makes the commit fail if a folder on the way has been deleted or moved meanwhile. Every change in a folder does
 * this, so nothing beneath a deleted folder ever changes, and two moves cannot close a loop. A root is only ever
 * removed when it is shared and empty, so it is held only where that could be.
 */
export function holdPlace(change: Change, { folder, path }: Place): void {
    const held = path.length === 1 && folder.kind === 'shared' ? path : path.slice(1);
    for (const { id } of held) change.hold(change.db.folders.doc(id));
}

function requirePlace(reading: Reading, folderId: string): Place {
    const place = livePlace(reading, folderId);
    if (!place) throw new Refusal('not_found');
    return place;
}

function loadedPath(reading: Reading, folderId: string): Folder[] {
    const path: Folder[] = [];
    for (let id: string | null = folderId; id;) {
        const ref: Ref<Folder> = reading.db.folders.doc(id);
        const folder = reading.knows(ref) ? reading.peek(ref) : undefined;
        // Folders read on both sides of a move can seem to form a loop.
        if (!folder || path.includes(folder)) break;
        path.unshift(folder);
        id = folder.parentId;
    }
    return path;
}
