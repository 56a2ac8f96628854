import { createFolderMaker, type Client, type FolderMaker } from '@stowgate/client';
import { nameKeyOf, Refusal } from '@stowgate/shared';

import { printNote } from '../../../terminal/output';
import { createFolderReader, type RemoteItem } from '../../files/services/folderReader';
import { followPath, outsideAnyRoot } from '../../files/services/remotePaths';
import { remoteNames } from '../domain/names';
import type { Tally } from '../domain/tally';
import { createFileSender, type SendMode } from './fileSender';
import { entriesIn, type LocalEntry } from './localEntries';
import { runTreeJob } from './treeJob';
import { createUploadIdChooser } from './uploadIds';

export interface SendOptions {
    mode: SendMode;
    /** Narrows the walk to the local paths that it accepts. */
    includes?: (localPath: string) => boolean;
    signal?: AbortSignal;
}

interface Subfolder {
    /** Its local path. */
    label: string;
    parentId: string;
    name: string;
    /** Undefined where the server does not have it yet. */
    id: string | undefined;
}

export async function sendTree(
    client: Client,
    top: LocalEntry[],
    remoteFolder: string,
    { mode, includes = () => true, signal }: SendOptions,
): Promise<Tally> {
    const makeFolder = createFolderMaker(client);
    const [target, chooseUploadId] = await Promise.all([
        openTarget(client, remoteFolder, makeFolder),
        createUploadIdChooser(client),
    ]);
    const readFolder = createFolderReader(client, target.rootId);

    return runTreeJob(async (job) => {
        const sendFile = createFileSender(client, job, mode, chooseUploadId);

        async function sendEntries(entries: LocalEntry[], folderId: string, items: RemoteItem[]): Promise<Subfolder[]> {
            const byKey = <Item extends RemoteItem>(some: Item[]): Map<string, Item> =>
                new Map(some.map((item) => [nameKeyOf(item.name), item]));
            const present = byKey(items.filter((item) => item.kind === 'file'));
            const folders = byKey(items.filter((item) => item.kind === 'folder'));

            const subfolders: Subfolder[] = [];
            for (const [{ localPath, ...entry }, name] of remoteNames(entries, items, mode === 'backup')) {
                if (!includes(localPath)) continue;
                const key = nameKeyOf(name);
                if (name !== entry.name.normalize('NFC') && !present.has(key) && !folders.has(key)) {
                    printNote(`${localPath} is stored as "${name}", because its own name is taken or not allowed`);
                }
                if (entry.kind === 'folder') {
                    subfolders.push({ label: localPath, parentId: folderId, name, id: folders.get(key)?.id });
                } else {
                    await job.startFile(localPath, () => sendFile(localPath, { folderId, name, present }));
                }
            }
            return subfolders;
        }

        const below = await sendEntries(top, target.id, target.isNew ? [] : await readFolder(target.id));
        await job.walk(below, async ({ label, parentId, name, id }) => {
            const [entries, folderId, items] = await Promise.all([
                entriesIn(label),
                id ?? makeFolder(parentId, [name]),
                id ? readFolder(id) : [],
            ]);
            return sendEntries(entries, folderId, items);
        });
    }, signal);
}

async function openTarget(
    client: Client,
    remoteFolder: string,
    makeFolder: FolderMaker,
): Promise<{ id: string; rootId: string; isNew: boolean }> {
    const { reached, missing } = await followPath(client, remoteFolder);
    if (reached.kind === 'signpost') throw outsideAnyRoot();
    if (reached.kind === 'file') throw new Refusal('invalid', `"${reached.name}" is a file, not a folder`);
    const { id, rootId } = reached;
    return { id: await makeFolder(id, missing), rootId, isNew: missing.length > 0 };
}
