import { policySchema } from '@stowgate/shared';
import { z } from 'zod';

import { useAccount } from '../../../app/state/account';
import type { SchemaForm } from '../../../app/state/useSchemaForm';
import { useConsoleCall } from './useConsoleCall';
import { useLiveForm } from './useLiveForm';

// `Number` alone would read an empty field as 0, which means "never".
const typedNumber = z.string().transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));
const { pwMinLen, pwClasses, pwExpiryDays, pwHistory } = policySchema.shape;
const formSchema = z.object({
    pwMinLen: typedNumber.pipe(pwMinLen),
    pwClasses: typedNumber.pipe(pwClasses),
    pwExpiryDays: typedNumber.pipe(pwExpiryDays),
    pwHistory: typedNumber.pipe(pwHistory),
});
type TypedRules = z.input<typeof formSchema>;
type Rules = z.output<typeof formSchema>;

export function usePasswordPolicyForm(): SchemaForm<TypedRules, Rules> {
    const { company } = useAccount();
    const call = useConsoleCall();
    const stored = Object.fromEntries(formSchema.keyof().options.map((rule) => [rule, String(company[rule])]));
    return useLiveForm<TypedRules, Rules>(formSchema, stored, (rules) =>
        call('setPolicy', rules, 'Password policy saved'),
    );
}
