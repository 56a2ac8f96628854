import { z } from 'zod';

import { policySchema, type Policy } from '../company';
import { Refusal } from '../core';

const CHARACTER_CLASSES = [/\p{Ll}/u, /\p{Lu}/u, /\p{Nd}/u, /[^\p{Ll}\p{Lu}\p{Nd}]/u];

/** Never trimmed: a space is as good a character as any. */
export const passwordSchema = z.string().min(1, 'Enter a password').max(256, 'Use at most 256 characters');

export const passwordPolicySchema = policySchema.pick({ pwMinLen: true, pwClasses: true, pwHistory: true });
export type PasswordPolicy = z.output<typeof passwordPolicySchema>;

export interface PasswordRule {
    text: string;
    met: boolean;
}

export function passwordRules(policy: Pick<Policy, 'pwMinLen' | 'pwClasses'>, password: string): PasswordRule[] {
    const typed = password.normalize('NFC');
    const rules = [{ text: `At least ${policy.pwMinLen} characters`, met: [...typed].length >= policy.pwMinLen }];
    if (policy.pwClasses > 1) {
        rules.push({
            text: `At least ${policy.pwClasses} of: lower case, upper case, digits, symbols`,
            met: CHARACTER_CLASSES.filter((pattern) => pattern.test(typed)).length >= policy.pwClasses,
        });
    }
    return rules;
}

export function wrongCurrentPassword(): Refusal {
    return new Refusal('bad_password', 'That is not your current password', { field: 'password' });
}

/** The rule that only the server can judge. The history count includes the current password. */
export function historyRule({ pwHistory }: Pick<Policy, 'pwHistory'>): string {
    return pwHistory > 1 ? `Must differ from the last ${pwHistory} passwords` : 'Must differ from the current password';
}
