import type { ImportPlan, NewUser, PlannedRow } from '@stowgate/shared';

export interface UserImport {
    fileName: string;
    plan: ImportPlan;
    /** The rows that change something, in the order in which they are sent. */
    work: PlannedRow[];
    /** A batch whose reply was lost may have been carried out, so it counts as sent but not as done. */
    sentCount: number;
    doneCount: number;
}

type ImportEvent =
    | { type: 'planned'; fileName: string; plan: ImportPlan }
    | { type: 'batchSent'; rowCount: number }
    | { type: 'batchConfirmed' };

export function importReducer(state: UserImport | null, event: ImportEvent): UserImport | null {
    if (event.type === 'planned') {
        const work = event.plan.rows.filter(({ outcome }) => outcome === 'create' || outcome === 'update');
        return { fileName: event.fileName, plan: event.plan, work, sentCount: 0, doneCount: 0 };
    }
    if (!state) return state;
    return event.type === 'batchSent'
        ? { ...state, sentCount: state.doneCount + event.rowCount }
        : { ...state, doneCount: state.sentCount };
}

export function usersWithGeneratedPasswords({ work, sentCount }: UserImport): NewUser[] {
    return work
        .slice(0, sentCount)
        .flatMap((row) => (row.outcome === 'create' && row.passwordIsGenerated ? row.user : []));
}
