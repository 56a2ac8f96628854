import {
    AREAS,
    nameKeyOf,
    outsideAnyRoot,
    Refusal,
    type CallInput,
    type CallOutput,
    type EntryRef,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { listedItemOf } from '../domain/listedItem';
import { Reading } from '../infrastructure/reading';
import { claimOn } from './nameClaims';
import { sharedFoldersOf, type NamedRoot } from './sharedFolders';
import { entryDoc } from './standing';

type Followed = CallOutput<'followPath'>;

export async function followPath(
    { db }: ServerParts,
    { user }: Caller,
    { path }: CallInput<'followPath'>,
): Promise<Followed> {
    const [area, ...names] = path.split('/').filter(Boolean);
    if (names.some((name) => name === '.' || name === '..')) {
        throw new Refusal('invalid', 'A remote path cannot hold "." or ".."');
    }
    const areas = user.role === 'guest' ? [AREAS.shared] : Object.values(AREAS);
    if (area === undefined) return signpostTo(areas);

    const reading = new Reading(db);
    const knownArea = areas.find((name) => nameKeyOf(name) === nameKeyOf(area));
    if (!knownArea) throw outsideAnyRoot();
    if (knownArea === AREAS.myBox) return descend(reading, { id: user.myBoxId, name: knownArea }, names);

    const roots = await sharedFoldersOf(reading, user);
    const [rootName, ...below] = names;
    if (rootName === undefined) return signpostTo(roots.map(({ name }) => name).sort((a, b) => a.localeCompare(b)));
    const root = roots.find(({ name }) => nameKeyOf(name) === nameKeyOf(rootName));
    if (!root) throw new Refusal('not_found', `No folder named "${rootName}" is shared with you`);
    return descend(reading, root, below);
}

function signpostTo(names: string[]): Followed {
    return { reached: { kind: 'signpost', names }, missing: [] };
}

/** What is in Trash claims no name, so the claims lead only to live entries, at one read a level. */
async function descend(reading: Reading, root: NamedRoot, names: string[]): Promise<Followed> {
    let holder: EntryRef | undefined;
    const missing = [...names];
    for (const name of names) {
        const claim = await claimOn(reading, holder?.id ?? root.id, name);
        if (!claim) break;
        holder = claim.holder;
        missing.shift();
    }
    if (!holder) return { reached: { ...root, kind: 'folder', rootId: root.id }, missing };
    const entry = await reading.get(entryDoc(reading.db, holder));
    if (!entry || entry.deletedAt) throw new Refusal('not_found');
    return { reached: { ...listedItemOf(entry), rootId: root.id }, missing };
}
