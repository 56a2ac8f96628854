import type { User } from '../company';
import { Refusal, type RefusalCode } from '../core';
import type { SessionEnd } from './documents';

const SESSION_ENDS: Record<SessionEnd, [RefusalCode, string?]> = {
    signed_out: ['signed_out'],
    signed_out_elsewhere: ['signed_out', 'This device was signed out from another one'],
    locked: ['locked'],
    deactivated: ['account_ended'],
    device_revoked: ['device_denied', "An administrator revoked this device's access"],
    password_changed: ['signed_out', 'Your password was changed. Sign in again'],
    password_reset: ['signed_out', 'An administrator reset your password. Sign in with the new one'],
    second_factor_reset: ['signed_out', 'An administrator reset your second factor. Sign in again'],
    second_factor_required: ['signed_out', 'You now need a second factor. Sign in again to set one up'],
};

/** The `sessionEnd` fact tells clients that the whole session is over, not just this request. */
export function sessionEndRefusal(sessionEnd: SessionEnd): Refusal {
    const [code, message] = SESSION_ENDS[sessionEnd];
    return new Refusal(code, message, { facts: { sessionEnd } });
}

/** Why this account may do nothing at present, or null when it is in good standing. */
export function accountBar(user: User, now: Date): 'locked' | 'deactivated' | null {
    if (user.status !== 'active') return user.status;
    return user.accessEndsAt && user.accessEndsAt <= now ? 'deactivated' : null;
}
