import { passwordRules, Refusal, type Policy } from '@stowgate/shared';

export function requireStrongPassword(policy: Policy, password: string, field: string): void {
    const unmet = passwordRules(policy, password).find((rule) => !rule.met);
    if (unmet) throw new Refusal('weak_password', unmet.text, { field });
}
