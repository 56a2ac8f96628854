import { findByName, type Client, type FolderAddress } from '@stowgate/client';
import { nameKeyOf, Refusal, type User } from '@stowgate/shared';

import { readOwnUser } from '../../../services/connection';
import type { RemoteItem } from './folderReader';

const MY_BOX = 'My Box';
const SHARED = 'Shared';

interface RemoteFolder extends FolderAddress {
    name: string;
}

type RemoteEntry = RemoteItem & { rootId: string };

/** `/` and `/Shared`, which only lead to folders. */
interface Signpost {
    kind: 'signpost';
    names: string[];
}

/** Follows a path as far as it exists. `missing` holds the names beyond that. */
export async function followPath(
    client: Client,
    remotePath: string,
): Promise<{ reached: RemoteEntry | Signpost; missing: string[] }> {
    const [area, ...names] = remotePath.split('/').filter(Boolean);
    if (names.some((name) => name === '.' || name === '..')) {
        throw new Refusal('invalid', 'A remote path cannot hold "." or ".."');
    }
    const user = await readOwnUser(client);
    const areas = user.role === 'guest' ? [SHARED] : [MY_BOX, SHARED];
    if (area === undefined) return { reached: { kind: 'signpost', names: areas }, missing: [] };

    const knownArea = areas.find((name) => nameKeyOf(name) === nameKeyOf(area));
    if (!knownArea) throw outsideAnyRoot();
    if (knownArea === MY_BOX) return descend(client, { id: user.myBoxId, rootId: user.myBoxId, name: MY_BOX }, names);

    const roots = await sharedFoldersOf(client, user);
    const [rootName, ...below] = names;
    if (rootName === undefined) {
        return { reached: { kind: 'signpost', names: roots.map(({ name }) => name) }, missing: [] };
    }
    const root = roots.find(({ name }) => nameKeyOf(name) === nameKeyOf(rootName));
    if (!root) throw new Refusal('not_found', `No folder named "${rootName}" is shared with you`);
    return descend(client, root, below);
}

export async function findPlace(client: Client, remotePath: string): Promise<RemoteEntry | Signpost> {
    const { reached, missing } = await followPath(client, remotePath);
    if (missing.length > 0) throw new Refusal('not_found', `There is no file or folder at "${remotePath}"`);
    return reached;
}

export async function findEntry(client: Client, remotePath: string): Promise<RemoteEntry> {
    const place = await findPlace(client, remotePath);
    if (place.kind === 'signpost') throw outsideAnyRoot();
    return place;
}

export function outsideAnyRoot(): Refusal {
    return new Refusal('invalid', `A remote path starts with "/${MY_BOX}" or "/${SHARED}/<name>"`);
}

async function descend(
    client: Client,
    folder: RemoteFolder,
    names: string[],
): Promise<{ reached: RemoteEntry; missing: string[] }> {
    const [name, ...rest] = names;
    const found = name === undefined ? null : await findByName(client, folder, name);
    if (!found) return { reached: { ...folder, kind: 'folder' }, missing: names };
    if (found.kind === 'folder') return descend(client, found.folder, rest);
    return { reached: { ...found.file, kind: 'file' }, missing: rest };
}

async function sharedFoldersOf(client: Client, { id, groupId }: User): Promise<RemoteFolder[]> {
    const principalIds = groupId ? [id, groupId] : [id];
    const grants = await client.readQuery({ collection: 'folderAccess', where: [['principalId', 'in', principalIds]] });
    const names = new Map(grants.map(({ folderId, folderName }) => [folderId, folderName]));
    return [...names]
        .map(([rootId, name]) => ({ id: rootId, rootId, name }))
        .sort((a, b) => a.name.localeCompare(b.name));
}
