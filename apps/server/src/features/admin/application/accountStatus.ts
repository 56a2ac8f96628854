import { Refusal, USER_STATUS_LABELS, type AuditArea, type User } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { target } from '../domain/auditFacts';
import type { Change } from './change';

export type Bar = Exclude<User['status'], 'active'>;

const WORDING: Record<Bar, { area: AuditArea; imposed: string; lifted: string }> = {
    locked: { area: 'locks', imposed: 'Locked user', lifted: 'Unlocked user' },
    deactivated: { area: 'users', imposed: 'Deactivated user', lifted: 'Reactivated user' },
};

export async function barAccount(parts: ServerParts, change: Change, user: User, bar: Bar): Promise<void> {
    if (user.status === bar) return;
    endSessions(parts, change.transaction, await liveSessionsOf(parts, change.transaction, user.id), bar);
    writeStatus(parts, change, user, bar);
}

export function requireStatus({ name, status }: User, expected: User['status'][]): void {
    if (!expected.includes(status)) throw new Refusal('conflict', `${name} is ${status}`);
}

export function writeStatus({ db }: ServerParts, change: Change, user: User, status: User['status']): void {
    const bar = status === 'active' ? user.status : status;
    if (bar === 'active') return;
    const { area, imposed, lifted } = WORDING[bar];
    change.transaction.update(db.users.doc(user.id), { status });
    change.log({
        area,
        action: status === 'active' ? lifted : imposed,
        ...target(user),
        before: { Status: USER_STATUS_LABELS[user.status] },
        after: { Status: USER_STATUS_LABELS[status] },
    });
}
