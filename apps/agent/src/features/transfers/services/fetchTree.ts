import { randomUUID } from 'node:crypto';
import { lstat, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import type { CallClient } from '@stowgate/client';
import { Refusal } from '@stowgate/shared';

import { hasErrorCode, nullIfMissing } from '../../../app/errors';
import { engineFor } from '../../../services/engine';
import { printNote } from '../../../terminal/output';
import { createFolderReader, type RemoteFile, type RemoteItem } from '../../files/services/folderReader';
import { localNames } from '../domain/names';
import type { Tally } from '../domain/tally';
import { alreadyExists, fileSink, isPartialName } from './fileSink';
import { localChecksum } from './localFiles';
import { runTreeJob, type FileWork } from './treeJob';

interface Subfolder {
    /** Its local path. */
    label: string;
    id: string;
}

export function fetchTree(
    client: CallClient,
    top: RemoteItem & { rootId: string },
    localFolder: string,
    overwrite: boolean,
): Promise<Tally> {
    const engine = engineFor(client);

    return runTreeJob('download', async (job) => {
        const reader = createFolderReader(client, top.rootId, job.signal);

        async function fetchFile(file: RemoteFile, target: string, partials: string[]): Promise<void> {
            const present = await lstat(target).catch(nullIfMissing);
            if (present?.isDirectory()) throw new Refusal('conflict', 'a folder of that name is already there');
            const mayBeSame = present?.isFile() && present.size === file.sizeBytes;
            if (mayBeSame && (await localChecksum(target, file.sizeBytes)) === file.checksum) {
                return job.countUnchanged();
            }
            if (present && !overwrite) throw alreadyExists();
            const sink = fileSink(target, file, { overwrite, partials });
            await job.move(file.name, file.sizeBytes, (control) =>
                engine.download({ downloadId: randomUUID(), fileId: file.id }, sink, control),
            );
        }

        async function fetchItems(items: RemoteItem[], folder: string): Promise<Subfolder[]> {
            const partials = (await readdir(folder)).filter(isPartialName);
            const subfolders: Subfolder[] = [];
            const files: FileWork[] = [];
            for (const [item, name] of localNames(items, process.platform)) {
                const target = path.join(folder, name);
                if (name !== item.name) printNote(`"${item.name}" is saved as ${target}`);
                if (item.kind === 'folder') subfolders.push({ label: target, id: item.id });
                else files.push({ label: target, work: () => fetchFile(item, target, partials) });
            }
            await job.startFiles(files);
            return subfolders;
        }

        await mkdir(localFolder, { recursive: true }).catch((error: unknown) => {
            throw hasErrorCode(error, 'EEXIST') ? new Refusal('invalid', `${localFolder} is not a folder`) : error;
        });
        await job.walk(await fetchItems([top], localFolder), async ({ label, id }) => {
            const [items] = await Promise.all([reader.list(id), makeRealFolder(label)]);
            return fetchItems(items, label);
        });
    });
}

/** A link in a folder's place could lead the download out of its target. */
async function makeRealFolder(folder: string): Promise<void> {
    await mkdir(folder).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'EEXIST')) throw error;
        if (!(await lstat(folder)).isDirectory()) throw new Refusal('conflict', 'a file or a link is in its place');
    });
}
