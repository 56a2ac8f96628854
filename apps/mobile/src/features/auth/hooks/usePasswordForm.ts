import { passwordChangeSchema, passwordRules, type PasswordChange, type PasswordPolicy } from '@stowgate/shared';
import { z } from 'zod';

import { useSchemaForm, type SchemaForm } from '../../../app/state/useSchemaForm';

export type PasswordForm = SchemaForm<PasswordChange & { repeated: string }>;

const typedSchema = passwordChangeSchema.extend({ repeated: z.string() });

export function usePasswordForm(policy: PasswordPolicy, save: (change: PasswordChange) => Promise<void>): PasswordForm {
    const schema = typedSchema.superRefine(({ newPassword, repeated }, context) => {
        const fault = (field: string, message: string): void =>
            context.addIssue({ code: 'custom', path: [field], message });
        const unmet = passwordRules(policy, newPassword).find((rule) => !rule.met);
        if (unmet) fault('newPassword', unmet.text);
        if (repeated !== newPassword) fault('repeated', 'Type the same new password again');
    });
    return useSchemaForm(schema, { password: '', newPassword: '', repeated: '' }, ({ password, newPassword }) =>
        save({ password, newPassword }),
    );
}
