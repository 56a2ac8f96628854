import type { Stats } from 'node:fs';
import { stat } from 'node:fs/promises';

import type { CallClient } from '@stowgate/client';
import { isRefusal, nameKeyOf, numberedName, requireFileSize } from '@stowgate/shared';

import { engineFor } from '../../../services/engine';
import { printNote } from '../../../terminal/output';
import type { RemoteFile } from '../../files/services/folderReader';
import { fileSource, localChecksum } from './localFiles';
import type { TreeJob } from './treeJob';
import type { UploadIdChooser } from './uploadIds';

/** A backup replaces too, and takes an unchanged size and time to mean unchanged bytes. */
export type SendMode = 'keepBoth' | 'replace' | 'backup';

interface Destination {
    folderId: string;
    name: string;
    /** The folder's present files, by name key. */
    present: Map<string, RemoteFile>;
}

/** Gives the function that sends one file, unless the server already has it. */
export function createFileSender(
    client: CallClient,
    job: TreeJob,
    mode: SendMode,
    chooseUploadId: UploadIdChooser,
): (localPath: string, destination: Destination) => Promise<void> {
    const engine = engineFor(client);

    async function isAlreadyThere(localPath: string, stats: Stats, { name, present }: Destination): Promise<boolean> {
        const copies = namesakes(name, present, mode).filter(({ sizeBytes }) => sizeBytes === stats.size);
        if (copies.length === 0) return false;
        if (mode === 'backup' && copies.some((copy) => isUntouchedSince(copy, stats))) return true;
        const checksum = await localChecksum(localPath, stats.size);
        return copies.some((copy) => copy.checksum === checksum);
    }

    return async (localPath, destination) => {
        const stats = await stat(localPath);
        requireFileSize(stats.size);
        if (await isAlreadyThere(localPath, stats, destination)) return job.countUnchanged();

        const { folderId, name } = destination;
        const target = { folderId, name, onClash: mode === 'keepBoth' ? mode : ('replace' as const) };
        const uploadId = await chooseUploadId(localPath, stats, target);
        const stored = await job.move(name, stats.size, (control) =>
            engine
                .upload({ ...target, uploadId, source: fileSource(localPath) }, control)
                .catch(async (error: unknown) => {
                    // The space of a file that cannot be read is given back. Any other upload is left to resume.
                    if (isRefusal(error, 'local_failure')) {
                        await client.call('cancelUpload', { items: [{ uploadId }] });
                    }
                    throw error;
                }),
        );
        if (stored.name !== name) printNote(`${localPath} is stored as "${stored.name}", beside a different "${name}"`);
    };
}

/** Where both are kept, an earlier run may have stored the file under a numbered name. */
function namesakes(name: string, present: Map<string, RemoteFile>, mode: SendMode): RemoteFile[] {
    const found: RemoteFile[] = [];
    let next = present.get(nameKeyOf(name));
    while (next) {
        found.push(next);
        next = mode === 'keepBoth' ? present.get(nameKeyOf(numberedName(name, found.length + 1))) : undefined;
    }
    return found;
}

/** A program can set a file's modified time back, but not the time of its last change of any kind. */
function isUntouchedSince(copy: RemoteFile, { mtimeMs, ctimeMs }: Stats): boolean {
    return copy.sourceModifiedMs === Math.round(mtimeMs) && ctimeMs <= copy.updatedAt.getTime();
}
