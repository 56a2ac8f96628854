import { withRetries } from '@stowgate/shared';
import { File, FileMode, type FileHandle } from 'expo-file-system';

import { unreadablePick, type PickedFile, type PickedFiles } from './localFileTypes';
import { discardStagedCopies, discardStagedCopy, stagedCopyOf, untilStaged } from './stagedCopies';

/** Android's garbage collector can close the handle of another app's document in the middle of a read. */
const REOPEN_DELAYS_MS = [0, 0];

interface Located {
    file: File;
    isOriginal: boolean;
}

function locate(picked: PickedFile): Located | null {
    const staged = stagedCopyOf(picked.id);
    if (staged.exists) return { file: staged, isOriginal: false };
    const original = picked.originalUri === undefined ? null : new File(picked.originalUri);
    return original?.exists ? { file: original, isOriginal: true } : null;
}

/** `File.slice` would read the whole file into memory. A stream has no offsets, and so is refused. */
async function withHandleAt<Result>(
    picked: PickedFile,
    offset: number,
    work: (handle: FileHandle, found: Located) => Result,
): Promise<Result> {
    await untilStaged(picked.id);
    const found = locate(picked);
    if (!found) throw unreadablePick();

    const attempt = async (): Promise<Result> => {
        const handle = found.file.open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return work(handle, found);
        } finally {
            handle.close();
        }
    };
    return withRetries(attempt, { isPassing: () => found.isOriginal, delaysMs: REOPEN_DELAYS_MS }).catch(() => {
        throw unreadablePick();
    });
}

export const pickedFiles: PickedFiles = {
    sourceOf: (picked) => ({
        // A handle measures the file, while `File.size` is only what a document's provider says.
        stat: () =>
            withHandleAt(picked, 0, ({ size }, { file, isOriginal }) => {
                if (size === null) throw unreadablePick();
                return { sizeBytes: size, modifiedMs: isOriginal ? file.modificationTime : picked.modifiedMs };
            }),
        read: (offset, length) => withHandleAt(picked, offset, (handle) => handle.readBytes(length)),
    }),
    isReadable: (picked) => locate(picked) !== null,
    release: (picked) => discardStagedCopy(picked.id),
    releaseAllBut: discardStagedCopies,
};
