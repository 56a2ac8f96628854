import type { DownloadSink } from '@stowgate/client';
import { CHUNK_BYTES, formatSize, Refusal } from '@stowgate/shared';
import { File, FileMode, Paths, type Directory } from 'expo-file-system';

import { fileNamed, removeIfPresent } from './privateFolders';

/**
 * Fills a hidden file, which takes `name` only once it is whole. `folder` belongs to this one download, and a later
 * sink goes on from what it holds.
 */
export function createFileSink(folder: Directory, name: string): DownloadSink {
    let contentRef = '';
    const partial = (): File => new File(folder, `.${contentRef}.part`);
    return {
        async open({ sizeBytes, storageRef }) {
            contentRef = storageRef;
            const file = partial();
            if (!file.exists) {
                removeIfPresent(folder);
                file.create({ intermediates: true });
            }
            // The app may have been stopped in the middle of a chunk.
            const heldBytes = file.size - (file.size % CHUNK_BYTES);
            const freeBytes = Paths.availableDiskSpace;
            if (freeBytes >= sizeBytes - heldBytes) return heldBytes;
            throw new Refusal('local_failure', `Not enough space on this device: ${formatSize(freeBytes)} free`);
        },
        async write(bytes, offset) {
            const handle = partial().open(FileMode.ReadWrite);
            try {
                handle.offset = offset;
                handle.writeBytes(bytes);
            } finally {
                handle.close();
            }
        },
        finish: () => partial().move(fileNamed(folder, name), { overwrite: true }),
        async abandon(resumable) {
            if (!resumable) removeIfPresent(folder);
        },
    };
}
