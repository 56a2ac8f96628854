import { rfc6238Code } from '../../support/authenticator';
import { PASSWORD } from '../../support/company';
import { ACTORS, SIGNED_IN } from './actors';
import type { Caller, CallRow, Office } from './office';

const NEW_PASSWORD = 'Another-horse-43';
const OWN_ACCOUNT = { allowed: SIGNED_IN, altersAccount: true };
const AT_THE_GATE = { allowed: [...SIGNED_IN, 'signedOut' as const], altersAccount: true, holdsLogin: true };

async function firstCode({ stack }: Office, caller: Caller) {
    const { secret } = await caller.call('beginSecondFactor', { password: PASSWORD });
    return { code: rfc6238Code(secret, stack.clock.now()) };
}

async function proofOfFactor(office: Office, caller: Caller) {
    const { recoveryCodes } = await caller.call('confirmSecondFactor', await firstCode(office, caller));
    return { password: PASSWORD, code: recoveryCodes[0] };
}

export const ACCOUNT_ROWS: CallRow[] = [
    { name: 'clientConfig', allowed: ACTORS },
    {
        name: 'whySessionEnded',
        allowed: ACTORS,
        input: ({ owner }) => ({ sessionId: owner.sessionId }),
        inertIds: ['sessionId'],
    },
    { name: 'signIn', ...AT_THE_GATE, input: (_office, { login, device }) => ({ ...login, device }) },
    {
        name: 'changeExpiredPassword',
        ...AT_THE_GATE,
        input: (_office, { login, device }) => ({ ...login, device, newPassword: NEW_PASSWORD }),
    },
    { name: 'changePassword', ...OWN_ACCOUNT, input: () => ({ password: PASSWORD, newPassword: NEW_PASSWORD }) },
    { name: 'renewLease', allowed: SIGNED_IN },
    { name: 'signedInDevices', allowed: SIGNED_IN },
    { name: 'signOut', ...OWN_ACCOUNT },
    { name: 'signOutEverywhere', ...OWN_ACCOUNT },
    { name: 'signOutDevice', ...OWN_ACCOUNT, allowed: ['owner'], input: ({ owner }) => ({ deviceId: owner.deviceId }) },

    { name: 'beginSecondFactor', allowed: SIGNED_IN, input: () => ({ password: PASSWORD }) },
    { name: 'confirmSecondFactor', ...OWN_ACCOUNT, input: firstCode },
    { name: 'countRecoveryCodes', allowed: SIGNED_IN },
    { name: 'renewRecoveryCodes', ...OWN_ACCOUNT, input: proofOfFactor },
    { name: 'turnOffSecondFactor', ...OWN_ACCOUNT, input: proofOfFactor },
];
