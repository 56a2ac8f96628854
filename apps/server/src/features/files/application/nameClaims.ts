import { nameKeyOf, numberedName, Refusal, type NameClaim } from '@stowgate/shared';

import type { Database, Ref } from '../../../infrastructure/database';
import { derivedId } from '../../../infrastructure/derivedId';
import { entryRefOf, type Entry } from '../domain/entry';
import type { Change } from '../infrastructure/change';
import type { Reading } from '../infrastructure/reading';
import { requireParentId } from './standing';

export function claimDoc(db: Database, folderId: string, name: string): Ref<NameClaim> {
    return db.nameClaims.doc(derivedId('name', folderId, nameKeyOf(name)));
}

export function claimOn(reading: Reading, folderId: string, name: string): Promise<NameClaim | undefined> {
    return reading.get(claimDoc(reading.db, folderId, name));
}

export function claimName(change: Change, entry: Entry, requestId: string | null = null): void {
    const ref = claimDoc(change.db, requireParentId(entry), entry.name);
    change.create(ref, { id: ref.id, companyId: entry.companyId, holder: entryRefOf(entry), requestId });
}

export function releaseName(change: Change, entry: Entry): void {
    change.delete(claimDoc(change.db, requireParentId(entry), entry.name));
}

export function nameTaken(name: string): Refusal {
    return new Refusal('conflict', `"${name}" already exists in this folder`, { field: 'name' });
}

/** The name if it is free, or else with a number. Doubling and then halving finds the 1,000th copy in 20 reads. */
export async function freeName(reading: Reading, folderId: string, name: string): Promise<string> {
    if (!(await claimOn(reading, folderId, name))) return name;
    const isTaken = (copy: number): Promise<unknown> => claimOn(reading, folderId, numberedName(name, copy));
    let [taken, free] = [1, 2];
    while (await isTaken(free)) [taken, free] = [free, free * 2];
    while (free - taken > 1) {
        const middle = Math.floor((taken + free) / 2);
        if (await isTaken(middle)) taken = middle;
        else free = middle;
    }
    return numberedName(name, free);
}
