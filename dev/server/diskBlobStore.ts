import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { link, mkdir, readdir, rm, unlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createShelvedBlobStore, storeFull } from '@stowgate/server/infrastructure/blobStores/shelvedBlobStore';
import type { BlobStore } from '@stowgate/shared';

// Plain descriptors, because a `FileHandle` costs more to make and close than a small file does to write.
const [open, close, fsync] = [promisify(fs.open), promisify(fs.close), promisify(fs.fsync)];
const [read, writeFile] = [promisify(fs.read), promisify(fs.writeFile)];

/** Each chunk is the file `<dir>/<blob id>/<index>`. */
export function createDiskBlobStore(dir: string): BlobStore {
    const syncRoot = sharedRuns(() => syncFolder(dir));
    return createShelvedBlobStore({
        async create(blobId, index, bytes) {
            const folder = path.join(dir, blobId);
            const draft = path.join(folder, `${randomUUID()}.draft`);
            try {
                await mkdir(folder, { recursive: true });
                await writeFile(draft, bytes, { flag: 'wx', flush: true });
                // A link is the atomic rename that cannot replace what is already there.
                const linking = link(draft, path.join(folder, `${index}`));
                const isNew = await linking.then(() => true, on('EEXIST', false));
                await Promise.all([syncFolder(folder), syncRoot()]);
                return isNew;
            } catch (error) {
                throw hasCode(error, 'ENOSPC') || hasCode(error, 'EDQUOT') ? storeFull() : error;
            } finally {
                await unlink(draft).catch(on('ENOENT', undefined));
            }
        },

        list: (blobId) => readdir(path.join(dir, blobId)).catch(on('ENOENT', [])),

        read: (blobId, index, offset, into) =>
            withFile(path.join(dir, blobId, `${index}`), 'r', (file) => read(file, into, 0, into.length, offset)).then(
                ({ bytesRead }) => bytesRead,
                on('ENOENT', 0),
            ),

        clear: (blobId) => rm(path.join(dir, blobId), { recursive: true, force: true, maxRetries: 3 }),
    });
}

async function syncFolder(folder: string): Promise<void> {
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') await withFile(folder, 'r', fsync);
}

/** Each caller waits for a run that begins after it asked. Those who ask during one run share the next. */
function sharedRuns(work: () => Promise<void>): () => Promise<void> {
    let current = Promise.resolve();
    let next: Promise<void> | undefined;
    function begin(): Promise<void> {
        next = undefined;
        return (current = work());
    }
    return () => (next ??= current.then(begin, begin));
}

async function withFile<Result>(name: string, flags: string, work: (file: number) => Promise<Result>): Promise<Result> {
    const file = await open(name, flags);
    return work(file).finally(() => close(file));
}

function hasCode(error: unknown, code: string): boolean {
    return error instanceof Error && 'code' in error && error.code === code;
}

function on<Result>(code: string, result: Result): (error: unknown) => Result {
    return (error) => {
        if (!hasCode(error, code)) throw error;
        return result;
    };
}
