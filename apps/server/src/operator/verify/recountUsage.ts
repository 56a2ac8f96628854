import type { Folder, User } from '@stowgate/shared';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { unfinishedUploads } from '../../features/files/application/uploadRecords';
import type { Database } from '../../infrastructure/database';
import { documentsOf } from '../../infrastructure/pages';

export type Usage = Pick<User, 'usedBytes' | 'reservedBytes'>;

/** The parent of every folder that has not itself been deleted. */
type Parents = Map<string, Folder['parentId']>;

/** Counts a company's files and uploads at the one moment that `snapshot` reads, and tells each user's usage. */
export async function recountUsage(
    db: Database,
    snapshot: Transaction,
    companyId: string,
): Promise<(userId: string) => Usage> {
    const usage = new Map<string, Usage>();
    function usageOf(userId: string): Usage {
        const counted = usage.get(userId) ?? { usedBytes: 0, reservedBytes: 0 };
        usage.set(userId, counted);
        return counted;
    }
    const inCompany = <Stored extends object>(query: Query<Stored, Stored>): AsyncIterable<Stored> =>
        documentsOf(query.where('companyId', '==', companyId), snapshot);

    const parents: Parents = new Map();
    for await (const { id, parentId, deletedAt } of inCompany(db.folders)) {
        if (!deletedAt) parents.set(id, parentId);
    }
    // A deleted tree that is still giving its space back counts in full, less what it has given back so far.
    const releasing = new Set<string>();
    for await (const { id, stage, releasedBytes } of inCompany(db.trashJobs)) {
        if (stage !== 'release') continue;
        releasing.add(id);
        for (const [userId, bytes] of Object.entries(releasedBytes)) usageOf(userId).usedBytes -= bytes;
    }
    for await (const { folderId, deletedAt, uploadedBy, sizeBytes } of inCompany(db.files)) {
        const deletedWith = nearestDeleted(parents, folderId);
        if (!deletedAt && (!deletedWith || releasing.has(deletedWith))) usageOf(uploadedBy).usedBytes += sizeBytes;
    }
    for await (const { ownerUserId, sizeBytes } of documentsOf(unfinishedUploads(db), snapshot)) {
        usageOf(ownerUserId).reservedBytes += sizeBytes;
    }
    return usageOf;
}

function nearestDeleted(parents: Parents, folderId: string): string | null {
    const parentId = parents.get(folderId);
    if (parentId === undefined) return folderId;
    return parentId && nearestDeleted(parents, parentId);
}
