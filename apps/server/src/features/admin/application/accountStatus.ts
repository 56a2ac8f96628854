import { Refusal, USER_STATUS_LABELS, type AuditArea, type CallInput, type User } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { endSessions, liveSessionsOf } from '../../session/application/endSessions';
import { target } from '../domain/auditFacts';
import { disableAccount, enableAccount } from '../infrastructure/firebaseAccounts';
import { changeAsAdmin, readUser, type Change } from './change';

type Bar = Exclude<User['status'], 'active'>;

const WORDING: Record<Bar, { area: AuditArea; imposed: string; lifted: string }> = {
    locked: { area: 'locks', imposed: 'Locked user', lifted: 'Unlocked user' },
    deactivated: { area: 'users', imposed: 'Deactivated user', lifted: 'Reactivated user' },
};

export async function barAccount(parts: ServerParts, change: Change, user: User, bar: Bar): Promise<void> {
    if (user.status === bar) return;
    endSessions(parts, change.transaction, await liveSessionsOf(parts, change.transaction, user.id), bar);
    writeStatus(parts, change, user, bar);
}

/** Comes after the commit: the stored status is what stops requests, and it must not wait for Firebase. */
export async function shutFirebaseAccount({ db, auth }: ServerParts, user: User): Promise<void> {
    await disableAccount(auth, user);
    const liftedMeanwhile = (await db.users.doc(user.id).get()).data()?.status === 'active';
    if (liftedMeanwhile) await enableAccount(auth, user);
}

/** Unlocks or reactivates. No session that the bar ended comes back. */
export function liftBar(
    parts: ServerParts,
    caller: Caller,
    { userId }: CallInput<'unlockUser'>,
    bar: Bar,
): Promise<void> {
    return changeAsAdmin(parts, caller, async (change) => {
        const user = await readUser(parts, change, userId);
        requireStatus(user, ['active', bar]);
        // Before the commit, so that no failure leaves an active user whom Firebase turns away.
        await enableAccount(parts.auth, user);
        writeStatus(parts, change, user, 'active');
    });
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
