import { MINUTE_MS } from '@stowgate/shared';

import { newCompany } from '../support/company';
import type { TestStack } from '../support/stack';
import { startClient } from './clients';
import { diceFor } from './dice';
import { createLane, KINDS_OF_WORK, TIGHT_QUOTA_BYTES, type Ledger } from './lane';
import { keepKilling, keepSweeping, KINDS_OF_FAULT, spoilRequests, until } from './mischief';
import type { Report } from './report';
import type { Servers } from './servers';

export const SEED = Number(process.env.SEED ?? 1);
export const FAULTS = Number(process.env.FAULTS ?? 100);
export const STORM_LIMIT_MS = 3 * MINUTE_MS + FAULTS * 500;
if (![SEED, FAULTS].every(Number.isSafeInteger)) throw new Error('SEED and FAULTS must be whole numbers');

const LANES = 6;
const KINDS_OF_SETBACK = ['killed', 'unreachable', 'store_unavailable', 'bad_chunk'];

/** What has yet to happen. The storm ends by this and not by the clock, so a slow machine only takes longer. */
export function stillToCome({ faults, setbacks, work }: Report) {
    return [
        ...(faults.total() < FAULTS ? [`${FAULTS} faults`] : []),
        ...faults.lacking(KINDS_OF_FAULT),
        ...setbacks.lacking(KINDS_OF_SETBACK),
        ...work.lacking(KINDS_OF_WORK),
    ];
}

/** Sets a company to work among faults, and gives what its clients were told. */
export async function runStorm(stack: TestStack, servers: Servers, report: Report) {
    const company = await newCompany(stack);
    const ann = await company.addUser('ann');
    const bob = await company.addUser('bob', { quotaBytes: TIGHT_QUOTA_BYTES });
    const rootId = await company.addSharedFolder('Projects', [[await company.staffGroupId(), 'upload']]);
    const clients = await Promise.all([bob, ann, ann].map((person) => startClient(stack, servers, report, person)));
    const [tight, ...roomy] = clients;

    let tightPeakBytes = 0;
    const stopWatching = stack.db.users.doc(bob.id).onSnapshot((user) => {
        tightPeakBytes = Math.max(tightPeakBytes, user.data().usedBytes + user.data().reservedBytes);
    });

    let hasEnded = false;
    const isOver = () => hasEnded;
    const scene = { seed: SEED, stack, servers, clients, report, isOver };
    const ledger: Ledger = { files: new Set(), transfers: [], links: [] };
    spoilRequests(scene);
    const lanes = Array.from({ length: LANES }, (_none, lane) => {
        const dice = diceFor(SEED, `lane ${lane}`);
        return createLane({ dice, report, ledger, rootId, clients: { tight, roomy } })(lane, isOver);
    });
    const parties = [...lanes, keepKilling(scene), keepSweeping(scene)].map((party) =>
        party.catch((error) => report.problems.push(error)),
    );

    const deadline = Date.now() + STORM_LIMIT_MS;
    await until(() => report.problems.length > 0 || stillToCome(report).length === 0 || Date.now() > deadline);
    hasEnded = true;
    await Promise.all(parties);
    stopWatching();
    await Promise.all(clients.map((client) => client.stop()));
    return { company, ann, bob, ledger, tightPeakBytes };
}
