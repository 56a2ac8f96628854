import { z } from 'zod';

import { isRefusal, type Refusal, type RefusalCode } from '../core';
import { authenticatorKeySchema, type AuthenticatorKey } from '../mfa';
import type { Admission, DeviceIdentity, GateRequest, Login } from './calls';
import { passwordPolicySchema, type PasswordPolicy } from './passwords';
import { resetNotice } from './resets';

export const DEVICE_POLL_MS = 15_000;

const deviceRequestSchema = z.object({ deviceName: z.string(), deviceState: z.enum(['pending', 'rejected']) });
export type DeviceRequest = z.output<typeof deviceRequestSchema>;

/** What the gate waits for. The app draws a screen for each phase, and the agent asks a question. */
export type SignInState =
    | { phase: 'credentials'; refusal: Refusal | null }
    | { phase: 'code'; login: Login }
    | ({ phase: 'device'; login: Login } & DeviceRequest)
    | { phase: 'newPassword'; login: Login; reason: string; policy: PasswordPolicy }
    | { phase: 'setUp'; login: Login; reason: string; key: AuthenticatorKey }
    | { phase: 'admitted'; token: string; recoveryCodes: string[]; notices: string[] };

export type SignInAnswer = Pick<GateRequest, 'code' | 'newPassword'>;

interface GateCall {
    (name: 'signIn', request: GateRequest): Promise<Admission>;
    (name: 'changeExpiredPassword', request: GateRequest & { newPassword: string }): Promise<Admission>;
}

const FINAL_REFUSALS: RefusalCode[] = ['bad_password', 'locked', 'account_ended', 'network_denied', 'device_denied'];

/**
 * Tries the gate once, and gives the next state. It rejects with a refusal after which the same step can be tried
 * again, such as a wrong code, a weak password or a lost connection.
 */
export async function advanceSignIn(
    call: GateCall,
    device: DeviceIdentity,
    login: Login,
    { code, newPassword }: SignInAnswer = {},
): Promise<SignInState> {
    const request = { ...login, device, code };
    try {
        const asking =
            newPassword === undefined
                ? call('signIn', request)
                : call('changeExpiredPassword', { ...request, newPassword });
        const { token, recoveryCodes = [], resets = [] } = await asking;
        return { phase: 'admitted', token, recoveryCodes, notices: resets.map(resetNotice) };
    } catch (error) {
        const next = isRefusal(error) && stateAfter(error, login, newPassword);
        if (!next) throw error;
        return next;
    }
}

function stateAfter(refusal: Refusal, login: Login, newPassword: string | undefined): SignInState | null {
    const { code, facts, message: reason } = refusal.details;
    if (code === 'code_required') return { phase: 'code', login };
    if (code === 'device_denied' && facts?.deviceState) {
        return { phase: 'device', login, ...deviceRequestSchema.parse(facts) };
    }
    if (code === 'password_expired') {
        return { phase: 'newPassword', login, reason, policy: passwordPolicySchema.parse(facts) };
    }
    if (code === 'mfa_setup_required') {
        // Set-up is the gate's last step, so a new password that came this far is already in force.
        const password = newPassword ?? login.password;
        return { phase: 'setUp', login: { ...login, password }, reason, key: authenticatorKeySchema.parse(facts) };
    }
    return FINAL_REFUSALS.includes(code) ? { phase: 'credentials', refusal } : null;
}
