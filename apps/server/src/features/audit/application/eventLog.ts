import { randomUUID } from 'node:crypto';

import type { AuditEvent, LoginEvent, TransferEvent } from '@stowgate/shared';
import { addYears } from 'date-fns/addYears';

import type { Caller } from '../../../api/caller';
import type { Writer } from '../../../infrastructure/database';
import type { Clock, ServerParts } from '../../../parts';

type Stamp = Pick<LoginEvent, 'at' | 'expireAt'>;

export type Actor = Pick<AuditEvent, 'companyId' | 'actorId' | 'actorName' | 'ip'>;

export type Action = Pick<AuditEvent, 'area' | 'action' | 'targetId' | 'targetName'> &
    Partial<Pick<AuditEvent, 'id' | 'before' | 'after'>>;

export function actorOf({ user, ip }: Pick<Caller, 'user' | 'ip'>): Actor {
    return { companyId: user.companyId, actorId: user.id, actorName: user.name, ip };
}

export function operatorAt(companyId: string): Actor {
    return { companyId, actorId: null, actorName: 'Operator', ip: null };
}

export function logAction({ db, clock }: ServerParts, writer: Writer, actor: Actor, action: Action): void {
    const event = { id: randomUUID(), before: {}, after: {}, ...actor, ...action, ...stamp(clock) };
    writer.create(db.auditEvents.doc(event.id), event);
}

export function logLogin(
    { db, clock }: ServerParts,
    writer: Writer,
    attempt: Omit<LoginEvent, 'id' | keyof Stamp>,
): void {
    const event = { id: randomUUID(), ...attempt, ...stamp(clock) };
    writer.create(db.loginEvents.doc(event.id), event);
}

/** The row takes the transfer's own id, so a second commit for one transfer fails instead of logging twice. */
export function logTransfer(
    { db, clock }: ServerParts,
    writer: Writer,
    transfer: Omit<TransferEvent, keyof Stamp>,
): void {
    writer.create(db.transferEvents.doc(transfer.id), { ...transfer, ...stamp(clock) });
}

/** The part of a transfer's row that says who made it. */
export function transferBy({
    user,
    session,
    ip,
}: Caller): Pick<TransferEvent, 'companyId' | 'userId' | 'userName' | 'deviceType' | 'viaLink' | 'ip'> {
    const { companyId, id: userId, name: userName } = user;
    return { companyId, userId, userName, deviceType: session.deviceType, viaLink: false, ip };
}

function stamp(clock: Clock): Stamp {
    const at = clock.now();
    return { at, expireAt: addYears(at, 1) };
}
