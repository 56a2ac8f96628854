import { createFolderMaker, type CallClient, type FolderMaker } from '@stowgate/client';
import { nameKeyOf, outsideAnyRoot, Refusal } from '@stowgate/shared';

import { printNote } from '../../../terminal/output';
import { createFolderReader, type RemoteItem } from '../../files/services/folderReader';
import { remoteNames } from '../domain/names';
import type { Scope } from '../domain/scope';
import type { Tally } from '../domain/tally';
import { createFileSender, type SendMode } from './fileSender';
import { entriesIn, type LocalEntry } from './localEntries';
import { itemsBearingOn } from './presentItems';
import { runTreeJob, type FileWork } from './treeJob';
import { createUploadIdChooser } from './uploadIds';

export interface SendOptions {
    mode: SendMode;
    /** Narrows the walk, except in a folder that the server turns out to lack. */
    scope?: Scope;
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

/** A local folder beside its remote one. */
interface Comparison {
    folderId: string;
    entries: LocalEntry[];
    /** Those of the entries that are looked at. */
    sent: LocalEntry[];
    items: RemoteItem[];
}

export async function sendTree(
    client: CallClient,
    top: LocalEntry[],
    remoteFolder: string,
    { mode, scope, signal }: SendOptions,
): Promise<Tally> {
    const makeFolder = createFolderMaker(client);
    const [target, chooseUploadId] = await Promise.all([
        openTarget(client, remoteFolder, makeFolder),
        createUploadIdChooser(client),
    ]);

    return runTreeJob(
        'upload',
        async (job) => {
            const reader = createFolderReader(client, target.rootId, job.signal);
            const sendFile = createFileSender(client, job, mode, chooseUploadId);

            async function compareByName(folderId: string, entries: LocalEntry[]): Promise<Comparison> {
                const sent = entries.filter(({ localPath }) => scope?.reaches(localPath) ?? true);
                return {
                    folderId,
                    entries,
                    sent,
                    items: await itemsBearingOn(reader, { folderId, mode, entries, sent }),
                };
            }

            async function compareTop(): Promise<Comparison> {
                if (!target.isNew && (scope || mode !== 'backup')) return compareByName(target.id, top);
                return {
                    folderId: target.id,
                    entries: top,
                    sent: top,
                    items: target.isNew ? [] : await reader.list(target.id),
                };
            }

            async function compare({ label, parentId, name, id }: Subfolder): Promise<Comparison> {
                if (id && scope && !scope.covers(label)) return compareByName(id, await entriesIn(label));
                const [entries, folderId, items] = await Promise.all([
                    entriesIn(label),
                    id ?? makeFolder(parentId, [name]),
                    id ? reader.list(id) : [],
                ]);
                return { folderId, entries, sent: entries, items };
            }

            async function sendEntries({ folderId, entries, sent, items }: Comparison): Promise<Subfolder[]> {
                const byKey = <Item extends RemoteItem>(some: Item[]): Map<string, Item> =>
                    new Map(some.map((item) => [nameKeyOf(item.name), item]));
                const present = byKey(items.filter((item) => item.kind === 'file'));
                const folders = byKey(items.filter((item) => item.kind === 'folder'));

                const sentPaths = new Set(sent.map(({ localPath }) => localPath));
                const subfolders: Subfolder[] = [];
                const files: FileWork[] = [];
                for (const [{ localPath, ...entry }, name] of remoteNames(entries, items, mode === 'backup')) {
                    if (!sentPaths.has(localPath)) continue;
                    const key = nameKeyOf(name);
                    if (name !== entry.name.normalize('NFC') && !present.has(key) && !folders.has(key)) {
                        printNote(`${localPath} is stored as "${name}", because its own name is taken or not allowed`);
                    }
                    if (entry.kind === 'folder') {
                        subfolders.push({ label: localPath, parentId: folderId, name, id: folders.get(key)?.id });
                    } else {
                        files.push({ label: localPath, work: () => sendFile(localPath, { folderId, name, present }) });
                    }
                }
                await job.startFiles(files);
                return subfolders;
            }

            await job.walk(await sendEntries(await compareTop()), (folder) => compare(folder).then(sendEntries));
        },
        signal,
    );
}

async function openTarget(
    client: CallClient,
    remoteFolder: string,
    makeFolder: FolderMaker,
): Promise<{ id: string; rootId: string; isNew: boolean }> {
    const { reached, missing } = await client.call('followPath', { path: remoteFolder });
    if (reached.kind === 'signpost') throw outsideAnyRoot();
    if (reached.kind === 'file') throw new Refusal('invalid', `"${reached.name}" is a file, not a folder`);
    const { id, rootId } = reached;
    return { id: await makeFolder(id, missing), rootId, isNew: missing.length > 0 };
}
