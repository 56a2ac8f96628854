import {
    inGroupsOf,
    MAX_BATCH_ITEMS,
    MAX_IN_VALUES,
    type FileContent,
    type Folder,
    type TrashJob,
} from '@stowgate/shared';
import { AggregateField, FieldPath, type Query } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import type { Database } from '../../../infrastructure/database';
import { workUntil, type Deadline } from '../domain/deadline';
import { isFile, type Entry } from '../domain/entry';
import { commitChange, type Change } from '../infrastructure/change';
import { releaseName } from './nameClaims';
import { purgeFiles, PURGES_A_COMMIT } from './purgeFiles';
import { entriesIn } from './standing';
import { charge } from './usage';

/** Releasing only reads its entries, while purging makes several writes for each. */
const ENTRIES_A_COMMIT = { release: 1000, purge: PURGES_A_COMMIT };
const QUERIES_A_COMMIT = 10;
const SUMS_A_COMMIT = 3;
const JOBS_AT_ONCE = 8;

type Visit = TrashJob['pending'][number];
type Charge = Pick<FileContent, 'uploadedBy' | 'sizeBytes'>;

export function newTrashJob({ id, companyId, rootId, ownerUserId }: Folder): TrashJob {
    const pending = visitsTo([id]);
    return { id, companyId, rootId, ownerUserId, stage: 'release', doomed: false, pending, releasedBytes: {} };
}

/** Works on the unfinished jobs of one root, or of all. Gives whether none is left. */
export function settleJobs(db: Database, deadline: Deadline, rootId?: string): Promise<boolean> {
    const unfinished = db.trashJobs.where('stage', 'in', ['release', 'purge']).limit(MAX_BATCH_ITEMS);
    return workUntil(deadline, async () => {
        const { docs } = await (rootId ? unfinished.where('rootId', '==', rootId) : unfinished).select().get();
        const finished = await pLimit(JOBS_AT_ONCE).map(docs, ({ id }, index) =>
            index > 0 && deadline.hasPassed() ? false : workOn(db, deadline, id),
        );
        return docs.length < MAX_BATCH_ITEMS && finished.every(Boolean);
    });
}

/** Gives the roots in which work is left. */
export async function settleRoots(db: Database, deadline: Deadline, rootIds: Set<string>): Promise<string[]> {
    const unsettled: string[] = [];
    for (const rootId of rootIds) {
        if (deadline.hasPassed() || !(await settleJobs(db, deadline, rootId))) unsettled.push(rootId);
    }
    return unsettled;
}

/** A lost race means that someone else is at work on the job, so it is not tried again once time is up. */
function workOn(db: Database, deadline: Deadline, jobId: string): Promise<boolean> {
    let attempts = 0;
    return workUntil(deadline, () =>
        commitChange(db, async (change) => {
            attempts += 1;
            return attempts > 1 && deadline.hasPassed() ? false : advance(change, deadline, jobId);
        }),
    );
}

/** One commit's worth of a job. The space and the position move together, so an interruption loses nothing. */
async function advance(change: Change, deadline: Deadline, jobId: string): Promise<boolean> {
    const ref = change.db.trashJobs.doc(jobId);
    const job = await change.get(ref);
    if (!job || job.stage === 'settled') return true;
    const { entries, unread, pending } = await walk(change, deadline, job, ENTRIES_A_COMMIT[job.stage]);
    const walkedAll = pending.length === 0;

    if (job.stage === 'purge') {
        await purge(change, entries);
        if (walkedAll) change.delete(ref);
        else change.update(ref, { pending });
        return walkedAll;
    }
    const charges = [...entries.filter(isFile), ...(await sumsOf(change.db, job, unread))];
    change.update(ref, { pending, releasedBytes: release(change, charges, job.releasedBytes) });
    if (walkedAll) change.update(ref, job.doomed ? purgeStage(job) : { stage: 'settled' });
    return walkedAll && !job.doomed;
}

/** Deletes the folder itself for good, and leaves its tree to its job. */
export async function doomFolder(change: Change, folder: Folder): Promise<void> {
    const ref = change.db.trashJobs.doc(folder.id);
    const job = await change.get(ref);
    change.delete(change.db.folders.doc(folder.id));
    if (job) change.update(ref, { doomed: true, ...(job.stage === 'settled' && purgeStage(job)) });
}

function purgeStage({ id }: TrashJob): Partial<TrashJob> {
    return { stage: 'purge', pending: visitsTo([id]) };
}

function visitsTo(folderIds: string[]): Visit[] {
    return inGroupsOf(MAX_IN_VALUES, folderIds).flatMap((parentIds): Visit[] => [
        { list: 'folders', parentIds, afterId: null },
        { list: 'files', parentIds, afterId: null },
    ]);
}

/**
 * Goes depth first, and takes folders a small page at a time, so that what is pending fits in a document for a tree
 * of any size. What was deleted earlier is an item of its own in Trash, and is passed by. To give back the
 * space of a My Box's files it is enough to sum them, so those are left `unread`.
 */
async function walk(
    change: Change,
    deadline: Deadline,
    job: TrashJob,
    most: number,
): Promise<{ entries: Entry[]; unread: Visit[]; pending: Visit[] }> {
    const pending = [...job.pending];
    const entries: Entry[] = [];
    const unread: Visit[] = [];
    for (let queries = 0; queries < QUERIES_A_COMMIT && entries.length < most; queries += 1) {
        const visit = pending.pop();
        if (!visit) break;
        if (job.stage === 'release' && job.ownerUserId && visit.list === 'files' && !visit.afterId) {
            if (unread.push(visit) === SUMS_A_COMMIT) break;
            continue;
        }
        const pageSize = visit.list === 'files' ? most - entries.length : MAX_BATCH_ITEMS;
        const page = await change.query(unvisited(change.db, visit).limit(pageSize));
        const last = page[pageSize - 1];
        if (last) pending.push(...restOf(visit, last.id));
        if (visit.list === 'folders') pending.push(...visitsTo(page.map(({ id }) => id)));
        entries.push(...page);
        if (deadline.hasPassed()) break;
    }
    return { entries, unread, pending };
}

/** Folders that filled a page with files go on one by one, so that later pages do not search them all again. */
function restOf(visit: Visit, afterId: string): Visit[] {
    const groups = visit.list === 'files' ? inGroupsOf(1, visit.parentIds) : [visit.parentIds];
    return groups.map((parentIds) => ({ ...visit, parentIds, afterId }));
}

function childrenOf(db: Database, { list, parentIds }: Visit): Query<Entry, Entry> {
    return entriesIn(db, list)
        .where(list === 'files' ? 'folderId' : 'parentId', 'in', parentIds)
        .where('deletedAt', '==', null);
}

function unvisited(db: Database, visit: Visit): Query<Entry, Entry> {
    const children = childrenOf(db, visit).orderBy(FieldPath.documentId());
    return visit.afterId ? children.startAfter(visit.afterId) : children;
}

/** A sum is billed as one read for each thousand files. Naming the root lets it use the index that sorts by size. */
async function sumsOf(db: Database, { rootId, ownerUserId }: TrashJob, visits: Visit[]): Promise<Charge[]> {
    if (!ownerUserId) return [];
    const sum = { sizeBytes: AggregateField.sum('sizeBytes') };
    const sums = visits.map((visit) => childrenOf(db, visit).where('rootId', '==', rootId).aggregate(sum).get());
    return (await Promise.all(sums)).map((answer) => ({ ...answer.data(), uploadedBy: ownerUserId }));
}

function release(change: Change, charges: Charge[], soFar: TrashJob['releasedBytes']): TrashJob['releasedBytes'] {
    const releasedBytes = { ...soFar };
    for (const { uploadedBy, sizeBytes } of charges) {
        charge(change, uploadedBy, -sizeBytes);
        releasedBytes[uploadedBy] = (releasedBytes[uploadedBy] ?? 0) + sizeBytes;
    }
    return releasedBytes;
}

async function purge(change: Change, entries: Entry[]): Promise<void> {
    for (const entry of entries) {
        releaseName(change, entry);
        if (!isFile(entry)) change.delete(change.db.folders.doc(entry.id));
    }
    await purgeFiles(change, entries.filter(isFile));
}
