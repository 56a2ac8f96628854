import assert from 'node:assert/strict';

import type { TestStack } from './stack';

/** A company's documents, read with none of the server's own logic. */
export async function storedTree(stack: TestStack, companyId: string) {
    const all = async (name: string) =>
        (await stack.db[name].where('companyId', '==', companyId).get()).docs.map((document) => document.data());
    const [users, folders, files, fileVersions, nameClaims, trashJobs, blobs] = await Promise.all(
        ['users', 'folders', 'files', 'fileVersions', 'nameClaims', 'trashJobs', 'blobs'].map(all),
    );
    const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
    const isLive = (entry) => {
        const parentId = entry?.folderId ?? entry?.parentId;
        return Boolean(entry) && !entry.deletedAt && (parentId === null || isLive(foldersById.get(parentId)));
    };
    return { users, folders, files, fileVersions, nameClaims, trashJobs, blobs, isLive };
}

/** Each user is charged for exactly their live files, holds space for exactly their open uploads, and is within quota. */
export async function expectUsageExact(stack: TestStack, companyId: string) {
    const { users, files, blobs, isLive } = await storedTree(stack, companyId);
    const sum = (sized) => sized.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    for (const { id, name, usedBytes, reservedBytes, quotaBytes } of users) {
        const live = sum(files.filter((file) => file.uploadedBy === id && isLive(file)));
        const open = sum(
            blobs.filter((blob) => blob.ownerUserId === id && blob.purpose === 'file' && blob.state === 'open'),
        );
        assert.equal(usedBytes, live, `${name} is charged ${usedBytes} bytes for live files of ${live}`);
        assert.equal(reservedBytes, open, `${name} holds ${reservedBytes} bytes for open uploads of ${open}`);
        assert.ok(live + open <= quotaBytes, `${name} has ${live + open} bytes in a quota of ${quotaBytes}`);
    }
}
