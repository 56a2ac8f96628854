import { constants, lstat, open } from 'node:fs/promises';

import type { UploadSource } from '@stowgate/client';
import { Refusal } from '@stowgate/shared';

import { readRange } from '../../../services/engine';
import { notOffered, type Drives } from './drives';

interface OfferedFile {
    sizeBytes: number;
    modifiedMs: number;
    sourceFrom(start: number): UploadSource;
    close(): Promise<void>;
}

export async function openOfferedFile(drives: Drives, pcPath: string): Promise<OfferedFile> {
    const { realPath } = await drives.locate(pcPath);
    // Merely opening a device can do something, so its kind is checked first.
    const checked = await lstat(realPath);
    if (!checked.isFile()) throw notOffered();

    // The flags and the second look are for a link or a pipe that took the file's place in between.
    const file = await open(realPath, constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK);
    const { size: sizeBytes, mtimeMs: modifiedMs } = checked;

    return {
        sizeBytes,
        modifiedMs,
        close: () => file.close(),
        sourceFrom: (start) => ({
            read: (offset, length) => readRange(file, start + offset, length),
            async stat() {
                const now = await file.stat();
                const isSame = now.ino === checked.ino && now.size === sizeBytes && now.mtimeMs === modifiedMs;
                if (!isSame) throw new Refusal('source_changed');
                return { sizeBytes: sizeBytes - start, modifiedMs };
            },
        }),
    };
}
