import {
    HISTORY_TITLES,
    historyQuery,
    type CallInput,
    type CallOutput,
    type DocumentOf,
    type HistoryName,
} from '@stowgate/shared';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { historyCsv } from '../domain/historyCsv';

/** Rows are small, but one action's before and after can list a thousand members. */
const ROWS_PER_PAGE: Record<HistoryName, number> = {
    loginEvents: 5_000,
    transferEvents: 5_000,
    shareLinks: 5_000,
    auditEvents: 500,
};

export async function exportHistory(
    parts: ServerParts,
    caller: Caller,
    input: CallInput<'exportHistory'>,
): Promise<CallOutput<'exportHistory'>> {
    const { history, filter, after } = input;
    const viewer = { timeZone: input.timeZone, now: parts.clock.now() };
    if (!after) await logExport(parts, caller, input);

    const { where, orderBy } = historyQuery(history, caller.company.id, filter);
    const matching = where
        .reduce<Query<DocumentOf<HistoryName>>>((query, condition) => query.where(...condition), parts.db[history])
        .orderBy(...orderBy)
        .orderBy(FieldPath.documentId(), 'desc')
        .limit(ROWS_PER_PAGE[history]);
    const page = await (after ? matching.startAfter(after.at, after.id) : matching).get();
    const rows = page.docs.map((row) => row.data());
    const last = rows[ROWS_PER_PAGE[history] - 1];
    return {
        csv: historyCsv(history, rows, viewer, !after),
        rowCount: rows.length,
        next: last ? { id: last.id, at: 'at' in last ? last.at : last.createdAt } : null,
    };
}

function logExport(
    parts: ServerParts,
    caller: Caller,
    { exportId, history, filter }: CallInput<'exportHistory'>,
): Promise<void> {
    // Reusing an id for another history or filter is another export, and is logged as one.
    const id = derivedId(caller.session.id, exportId, history, JSON.stringify(filter));
    return parts.db.firestore.runTransaction(async (transaction) => {
        if ((await transaction.get(parts.db.auditEvents.doc(id))).exists) return;
        const target = { targetId: history, targetName: HISTORY_TITLES[history] };
        logAction(parts, transaction, actorOf(caller), { ...target, id, area: 'exports', action: 'Exported history' });
    });
}
