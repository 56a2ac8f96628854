import { randomUUID } from 'node:crypto';

import {
    MINUTE_MS,
    type LoginEvent,
    type RollUp,
    type RollUpMark,
    type Tally,
    type TransferEvent,
} from '@stowgate/shared';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { retryLostRaces } from '../../../infrastructure/contention';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { ROLL_UP_REACH_MS, SPANS, startOfSpan } from '../domain/spans';
import { idCountOf, sumTallies, tallyOf } from '../domain/tally';

export const LOGS = ['loginEvents', 'transferEvents'] as const;
type Log = (typeof LOGS)[number];
type LogRow = LoginEvent | TransferEvent;

/** An event is stamped just before its commit. Waiting this long lets a slow commit land before the mark passes it. */
const SETTLING_MS = 2 * MINUTE_MS;
const EVENTS_PER_STEP = 4_000;
/** With one step's ids on top, this stays well inside Firestore's 1 MiB a document. */
const MAX_IDS_PER_ROLL_UP = 10_000;

/** The rows of a log that its roll-ups do not hold yet, oldest first. */
export function pastMark({ db, clock }: ServerParts, log: Log, companyId: string, mark?: RollUpMark): Query<LogRow> {
    const rows: Query<LogRow> = db[log].where('companyId', '==', companyId);
    const ordered = rows.orderBy('at').orderBy(FieldPath.documentId());
    const cursor = mark?.[log];
    return cursor
        ? ordered.startAfter(cursor.at, cursor.id)
        : ordered.startAt(new Date(clock.now().getTime() - ROLL_UP_REACH_MS));
}

/**
 * Adds a company's settled events to its hourly and daily roll-ups. Each event is read once, here, so sign-ins and
 * transfers write no counter. Gives false if the time ran out first; the next call goes on from there.
 */
export async function rollUp(parts: ServerParts, companyId: string, budgetMs: number): Promise<boolean> {
    const deadline = performance.now() + budgetMs;
    for (const log of LOGS) {
        while ((await retryLostRaces(() => rollUpStep(parts, companyId, log))) === EVENTS_PER_STEP) {
            if (performance.now() > deadline) return false;
        }
    }
    return true;
}

async function rollUpStep(parts: ServerParts, companyId: string, log: Log): Promise<number> {
    const { db, clock } = parts;
    const mark = await db.rollUpMarks.doc(companyId).get();
    const settled = pastMark(parts, log, companyId, mark.data()).endBefore(
        new Date(clock.now().getTime() - SETTLING_MS),
    );
    const events = (await settled.limit(EVENTS_PER_STEP).get()).docs.map((event) => event.data());
    const last = events.at(-1);
    if (!last) return 0;

    const additions = rollUpsOf(companyId, events);
    const stored = await readAll(
        db,
        additions.map(({ id }) => db.rollUps.doc(id)),
    );
    const batch = db.firestore.batch();
    for (const merged of additions.flatMap((addition, index) => merge(stored[index], addition))) {
        batch.set(db.rollUps.doc(merged.id), merged);
    }
    // The mark's precondition lets only one of two racing steps count these events.
    const moved = { [log]: { at: last.at, id: last.id } };
    if (mark.exists) batch.update(mark.ref, moved, { lastUpdateTime: mark.updateTime });
    else batch.create(mark.ref, { id: companyId, loginEvents: null, transferEvents: null, ...moved });
    await batch.commit();
    return events.length;
}

function rollUpsOf(companyId: string, events: LogRow[]): RollUp[] {
    return SPANS.flatMap(([span, lengthMs]) => {
        const byStart = new Map<number, Tally[]>();
        for (const event of events) {
            const startMs = startOfSpan(event.at.getTime(), lengthMs);
            if (!byStart.has(startMs)) byStart.set(startMs, []);
            byStart.get(startMs)?.push(tallyOf(event));
        }
        return [...byStart].map(([startMs, tallies]) => ({
            id: `${companyId}_${span}_${startMs}`,
            companyId,
            span,
            start: new Date(startMs),
            tally: sumTallies(tallies),
            expireAt: new Date(startMs + ROLL_UP_REACH_MS),
        }));
    });
}

/** A full roll-up is set aside under another id, where the dashboard's query still finds it. */
function merge(stored: RollUp | undefined, addition: RollUp): RollUp[] {
    if (!stored) return [addition];
    if (idCountOf(stored.tally) > MAX_IDS_PER_ROLL_UP) return [{ ...stored, id: randomUUID() }, addition];
    return [{ ...stored, tally: sumTallies([stored.tally, addition.tally]) }];
}
