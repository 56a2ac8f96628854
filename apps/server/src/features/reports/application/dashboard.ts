import { DAY_MS, HOUR_MS, PERIOD_HOURS, Refusal, type CallInput, type Dashboard, type Tally } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { startOfSpan } from '../domain/spans';
import { sumTallies, tallyOf } from '../domain/tally';
import { LOGS, pastMark, rollUp } from './rollUp';

const CATCH_UP_BUDGET_MS = 15_000;

export async function dashboard(
    parts: ServerParts,
    { company }: Caller,
    { period }: CallInput<'dashboard'>,
): Promise<Dashboard> {
    // The sweep normally leaves a few minutes' events at most.
    if (!(await rollUp(parts, company.id, CATCH_UP_BUDGET_MS))) {
        throw new Refusal('not_ready', 'The figures are still being counted. Try again');
    }
    const from = new Date(startOfSpan(parts.clock.now().getTime(), HOUR_MS) - (PERIOD_HOURS[period] - 1) * HOUR_MS);
    const { deviceIds, ...figures } = sumTallies(await talliesSince(parts, company.id, from));
    const devices = { ios: deviceIds.ios.length, android: deviceIds.android.length, pc: deviceIds.pc.length };
    return { ...figures, from, devices };
}

/** Hours up to the first midnight, days from then on, and the events too young to be in either. */
function talliesSince(parts: ServerParts, companyId: string, from: Date): Promise<Tally[]> {
    const { db } = parts;
    const midnight = new Date(Math.ceil(from.getTime() / DAY_MS) * DAY_MS);
    const rollUps = db.rollUps.where('companyId', '==', companyId);
    // One snapshot, or a roll-up made between the reads would count its events twice.
    return db.firestore.runTransaction(
        async (snapshot) => {
            const mark = (await snapshot.get(db.rollUpMarks.doc(companyId))).data();
            const [hours, days, ...logs] = await Promise.all([
                snapshot.get(
                    rollUps.where('span', '==', 'hour').where('start', '>=', from).where('start', '<', midnight),
                ),
                snapshot.get(rollUps.where('span', '==', 'day').where('start', '>=', midnight)),
                ...LOGS.map((log) => snapshot.get(pastMark(parts, log, companyId, mark))),
            ]);
            const recent = logs.flatMap((log) => log.docs).map((event) => event.data());
            return [
                ...[...hours.docs, ...days.docs].map((stored) => stored.data().tally),
                ...recent.filter((event) => event.at >= from).map(tallyOf),
            ];
        },
        { readOnly: true },
    );
}
