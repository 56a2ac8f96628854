import { BYTES_PER_GB, MAX_FILE_BYTES } from '@stowgate/shared';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { emptyPrivateFolder, privateFolder, removeIfPresent } from './privateFolders';

const SPARE_DISK_BYTES = BYTES_PER_GB;

const awaitingCopy = new Map<string, Promise<unknown>>();
let copying = Promise.resolve();

export function stagedCopyOf(pickId: string): File {
    return new File(privateFolder('uploads'), pickId);
}

/**
 * Android's permission to read a picked document ends with the app, and its provider may give it only as a stream, or
 * misstate its size. So it is copied. Where that cannot be done it is read in place, and is lost at a restart.
 */
export function stageInBackground(pickId: string, original: File): void {
    const { size, modificationTime } = original;
    if (size > MAX_FILE_BYTES) return;

    async function copy(): Promise<void> {
        if (!awaitingCopy.has(pickId) || Paths.availableDiskSpace < size + SPARE_DISK_BYTES) return;
        const partial = (): File => stagedCopyOf(`${pickId}.part`);
        try {
            await original.copy(partial());
            // `copy` takes a stream for an empty file. The older call reads it, but holds up other native work.
            if (partial().size === 0) await copyAsync({ from: original.uri, to: partial().uri });
            const unchanged = original.size === size && original.modificationTime === modificationTime;
            if (unchanged && partial().size >= size && awaitingCopy.has(pickId)) partial().rename(pickId);
        } finally {
            removeIfPresent(partial());
        }
    }

    copying = copying
        .then(copy)
        .catch(() => undefined)
        .finally(() => awaitingCopy.delete(pickId));
    awaitingCopy.set(pickId, copying);
}

/** Resolves once the pick has its copy, or will get none. */
export async function untilStaged(pickId: string): Promise<void> {
    await awaitingCopy.get(pickId);
}

export function discardStagedCopy(pickId: string): void {
    awaitingCopy.delete(pickId);
    removeIfPresent(stagedCopyOf(pickId));
}

export function discardStagedCopies(keptPickIds: string[]): void {
    for (const pickId of awaitingCopy.keys()) if (!keptPickIds.includes(pickId)) awaitingCopy.delete(pickId);
    emptyPrivateFolder('uploads', keptPickIds);
}
