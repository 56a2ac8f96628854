import { sweepUsers } from '../features/admin/application/giveUsersKeys';
import { sweepFiles } from '../features/files/application/sweepFiles';
import { sweepLinks } from '../features/links/application/sweepLinks';
import { sweepRelay } from '../features/relay/application/sweepRelay';
import { sweepReports } from '../features/reports/application/sweepReports';
import { sweepBlobs } from '../features/blobs/application/sweepBlobs';
import type { ServerParts } from '../parts';

// Blobs go last, to remove what the others have just marked dead.
const CHORES = [sweepUsers, sweepReports, sweepLinks, sweepRelay, sweepFiles, sweepBlobs];

/** A chore that fails does not hold up the others, but fails the run so that it is noticed. */
export async function sweep(parts: ServerParts): Promise<void> {
    const failures: unknown[] = [];
    for (const chore of CHORES) {
        await chore(parts).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw new AggregateError(failures, `The sweep did not finish: ${failures.join('; ')}`);
}
