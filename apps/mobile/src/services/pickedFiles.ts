import { File, FileMode } from 'expo-file-system';

import { unreadablePick, type PickedFile, type PickedFiles } from './localFileTypes';
import { discardStagedCopies, discardStagedCopy, stagedCopyOf } from './stagedCopies';

function locate(picked: PickedFile): { file: File; isOriginal: boolean } | null {
    const staged = stagedCopyOf(picked.id);
    if (staged.exists) return { file: staged, isOriginal: false };
    const original = picked.originalUri === undefined ? null : new File(picked.originalUri);
    return original?.exists ? { file: original, isOriginal: true } : null;
}

async function withFile<Result>(
    picked: PickedFile,
    work: (file: File, isOriginal: boolean) => Result,
): Promise<Result> {
    const found = locate(picked);
    if (!found) throw unreadablePick();
    try {
        return work(found.file, found.isOriginal);
    } catch {
        throw unreadablePick();
    }
}

/** `File.slice` would read the whole file into memory. */
function readRange(file: File, offset: number, length: number): Uint8Array {
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = offset;
        return handle.readBytes(length);
    } finally {
        handle.close();
    }
}

export const pickedFiles: PickedFiles = {
    sourceOf: (picked) => ({
        stat: () =>
            withFile(picked, (file, isOriginal) => ({
                sizeBytes: file.size,
                modifiedMs: isOriginal ? file.modificationTime : picked.modifiedMs,
            })),
        read: (offset, length) => withFile(picked, (file) => readRange(file, offset, length)),
    }),
    isReadable: (picked) => locate(picked) !== null,
    release: (picked) => discardStagedCopy(picked.id),
    releaseAllBut: discardStagedCopies,
};
