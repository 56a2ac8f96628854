import { DAY_MS, IDLE_UPLOAD_DAYS, MAX_BATCH_ITEMS, TRASH_DAYS, VERSION_DAYS } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { deadlineFrom, workUntil } from '../domain/deadline';
import { commitChange, type Change } from '../infrastructure/change';
import { purgeDeletedUpTo } from './purgeTrashed';
import { settleJobs } from './trashJobs';
import { abandonUpload, unfinishedUploads } from './uploadRecords';
import { dropVersions } from './versions';

/** Each chore has its own time, so that a backlog in one starves no other. The next run goes on from there. */
const CHORE_MS = 30_000;

/** Clears one batch of what is older than `cutoff`, and gives that batch. */
type Chore = (change: Change, cutoff: Date) => Promise<unknown[]>;

export async function sweepFiles({ db, clock }: ServerParts): Promise<void> {
    const chores: [Chore, days: number][] = [
        [abandonIdleUploads, IDLE_UPLOAD_DAYS],
        [dropOldVersions, VERSION_DAYS],
        [purgeDeletedUpTo, TRASH_DAYS],
    ];
    for (const [chore, days] of chores) {
        const cutoff = new Date(clock.now().getTime() - days * DAY_MS);
        await workUntil(deadlineFrom(clock, CHORE_MS), async () => {
            const cleared = await commitChange(db, (change) => chore(change, cutoff));
            return cleared.length === 0;
        });
    }
    await settleJobs(db, deadlineFrom(clock, CHORE_MS));
}

async function abandonIdleUploads(change: Change, cutoff: Date): Promise<unknown[]> {
    const idle = await change.query(
        unfinishedUploads(change.db).where('touchedAt', '<=', cutoff).limit(MAX_BATCH_ITEMS),
    );
    for (const blob of idle) abandonUpload(change, blob);
    return idle;
}

async function dropOldVersions(change: Change, cutoff: Date): Promise<unknown[]> {
    const old = await change.query(change.db.fileVersions.where('replacedAt', '<=', cutoff).limit(MAX_BATCH_ITEMS));
    await dropVersions(change, old);
    return old;
}
