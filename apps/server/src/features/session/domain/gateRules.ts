import {
    DAY_MS,
    passwordPolicySchema,
    Refusal,
    type Device,
    type LoginResult,
    type Policy,
    type RefusalCode,
    type User,
} from '@stowgate/shared';

const LOGIN_RESULTS: Partial<Record<RefusalCode, LoginResult>> = {
    network_denied: 'network_denied',
    throttled: 'throttled',
    bad_password: 'bad_password',
    locked: 'locked',
    account_ended: 'locked',
    code_required: 'code_required',
    mfa_setup_required: 'code_required',
    bad_code: 'bad_code',
    device_denied: 'device_denied',
    password_expired: 'password_expired',
    weak_password: 'password_expired',
};

/** How a refusal of the gate is logged. A waiting device asks four times a minute, and only its first is a denial. */
export function loginResultOf({ code, details }: Refusal, known: Device | undefined): LoginResult | undefined {
    return known && details.facts?.deviceState === 'pending' ? 'device_pending' : LOGIN_RESULTS[code];
}

/** An admin's decision holds in either mode, so a revoked device stays out. */
export function deviceStateUnder({ deviceMode }: Policy, known: Device | undefined): Device['state'] {
    if (known && known.state !== 'pending') return known.state;
    return deviceMode === 'open' ? 'approved' : 'pending';
}

export function passwordExpiry(policy: Policy, user: User, now: Date): Refusal | null {
    const ageMs = now.getTime() - user.pwChangedAt.getTime();
    const isOld = policy.pwExpiryDays > 0 && ageMs >= policy.pwExpiryDays * DAY_MS;
    if (!user.mustChangePassword && !isOld) return null;
    const reason = user.mustChangePassword
        ? 'An administrator set your password. Choose your own to go on'
        : 'Your password has expired. Choose a new one to go on';
    return new Refusal('password_expired', reason, { facts: passwordPolicySchema.parse(policy) });
}
