import { BYTES_PER_GB, MAX_FILE_BYTES } from '@stowgate/shared';
import { File, Paths } from 'expo-file-system';

import { emptyPrivateFolder, privateFolder, removeIfPresent } from './privateFolders';

const SPARE_DISK_BYTES = BYTES_PER_GB;

const awaitingCopy = new Set<string>();
let copying = Promise.resolve();

export function stagedCopyOf(pickId: string): File {
    return new File(privateFolder('uploads'), pickId);
}

/**
 * Android's permission to read a picked document ends with the app, so the document is copied while its upload
 * begins. Where that cannot be done it is still read in place, and has to be picked again after a restart.
 */
export function stageInBackground(pickId: string, original: File): void {
    const { size, modificationTime } = original;
    if (size > MAX_FILE_BYTES) return;
    awaitingCopy.add(pickId);

    async function copy(): Promise<void> {
        if (!awaitingCopy.has(pickId) || Paths.availableDiskSpace < size + SPARE_DISK_BYTES) return;
        const partial = (): File => stagedCopyOf(`${pickId}.part`);
        try {
            await original.copy(partial());
            const unchanged = original.size === size && original.modificationTime === modificationTime;
            if (unchanged && awaitingCopy.has(pickId)) partial().rename(pickId);
        } finally {
            removeIfPresent(partial());
        }
    }

    copying = copying
        .then(copy)
        .catch(() => undefined)
        .finally(() => awaitingCopy.delete(pickId));
}

export function discardStagedCopy(pickId: string): void {
    awaitingCopy.delete(pickId);
    removeIfPresent(stagedCopyOf(pickId));
}

export function discardStagedCopies(keptPickIds: string[]): void {
    for (const pickId of awaitingCopy) if (!keptPickIds.includes(pickId)) awaitingCopy.delete(pickId);
    emptyPrivateFolder('uploads', keptPickIds);
}
