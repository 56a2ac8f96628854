import { browserFiles } from './browserFiles';
import { unreadablePick, type PickedFiles } from './localFileTypes';

export const pickedFiles: PickedFiles = {
    sourceOf: ({ id, sizeBytes, modifiedMs }) => ({
        // A browser's File is a snapshot: once the file changes on disk, it refuses to be read.
        stat: () => Promise.resolve({ sizeBytes, modifiedMs }),
        async read(offset, length) {
            const file = browserFiles.get(id);
            // Slicing a small file costs more than reading it.
            const range = length === sizeBytes ? file : file?.slice(offset, offset + length);
            const bytes = await range?.arrayBuffer().catch(() => undefined);
            if (!bytes) throw unreadablePick();
            return new Uint8Array(bytes);
        },
    }),
    isReadable: ({ id }) => browserFiles.has(id),
    release: ({ id }) => void browserFiles.delete(id),
    releaseAllBut(pickIds) {
        const kept = new Set(pickIds);
        for (const id of browserFiles.keys()) if (!kept.has(id)) browserFiles.delete(id);
    },
};
