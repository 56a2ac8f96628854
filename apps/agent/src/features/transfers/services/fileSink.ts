import { createHash } from 'node:crypto';
import { constants, lstat, open, rename, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import type { DownloadSink } from '@stowgate/client';
import { Refusal } from '@stowgate/shared';

import { nullIfMissing } from '../../../app/errors';
import { refuseLocally } from '../../../services/engine';
import type { RemoteFile } from '../../files/services/folderReader';
import { localChecksum } from './localFiles';

const PARTIAL_NAME = /^\.stowgate-[0-9a-f]{12}-[0-9a-f]{12}\.part$/;

export function isPartialName(name: string): boolean {
    return PARTIAL_NAME.test(name);
}

export function alreadyExists(): Refusal {
    return new Refusal('conflict', 'a different file is already there. Add --overwrite to replace it');
}

interface SinkOptions {
    overwrite: boolean;
    /** The partial files that earlier runs left in the same folder. */
    partials: string[];
}

/** Writes to a hidden file beside the target, named after the content, and renames it once it is whole. */
export function fileSink(target: string, remote: RemoteFile, { overwrite, partials }: SinkOptions): DownloadSink {
    const prefix = `.stowgate-${shortDigest(path.basename(target))}-`;
    const beside = (name: string): string => path.join(path.dirname(target), name);
    let content = { sizeBytes: remote.sizeBytes, storageRef: remote.storageRef };
    let resumed = false;
    let opening: Promise<FileHandle> | undefined;

    const partialName = (): string => `${prefix}${shortDigest(content.storageRef)}.part`;
    const partialPath = (): string => beside(partialName());
    // Opened at the first write, so that thousands of sinks can wait their turn.
    const opened = (): Promise<FileHandle> =>
        (opening ??= open(partialPath(), constants.O_WRONLY | constants.O_CREAT | constants.O_NOFOLLOW));

    async function begin(given: typeof content): Promise<number> {
        content = given;
        const stale = partials.filter((name) => name.startsWith(prefix) && name !== partialName());
        await Promise.all(stale.map((name) => rm(beside(name), { force: true })));
        resumed = partials.includes(partialName());
        return resumed ? Math.min((await lstat(partialPath())).size, content.sizeBytes) : 0;
    }

    async function write(bytes: Uint8Array, offset: number): Promise<void> {
        const file = await opened();
        for (let done = 0; done < bytes.length;) {
            done += (await file.write(bytes, done, bytes.length - done, offset + done)).bytesWritten;
        }
    }

    /** What an earlier run wrote may not have reached the disk before the power went. */
    async function isWhole(): Promise<boolean> {
        if ((await lstat(partialPath())).size !== content.sizeBytes) return false;
        return !resumed || (await localChecksum(partialPath(), content.sizeBytes)) === remote.checksum;
    }

    async function finish(): Promise<void> {
        const file = await opened();
        const modified = new Date(remote.sourceModifiedMs ?? remote.updatedAt);
        // Some network drives refuse to set times, which is no reason to go without the file.
        await file.utimes(new Date(), modified).catch(() => undefined);
        await file.close();
        if (!(await isWhole())) throw new Refusal('local_failure', 'the part saved earlier was damaged. Try again');
        if (!overwrite && (await lstat(target).catch(nullIfMissing))) throw alreadyExists();
        await rename(partialPath(), target);
    }

    async function abandon(resumable: boolean): Promise<void> {
        await opening?.then((file) => file.close()).catch(() => undefined);
        if (!resumable) await rm(partialPath(), { force: true });
    }

    return {
        abandon,
        open: (given) => begin(given).catch(refuseLocally),
        write: (bytes, offset) => write(bytes, offset).catch(refuseLocally),
        finish: () => finish().catch((error: unknown) => abandon(false).then(() => refuseLocally(error))),
    };
}

function shortDigest(text: string): string {
    return createHash('sha256').update(text).digest('hex').slice(0, 12);
}
