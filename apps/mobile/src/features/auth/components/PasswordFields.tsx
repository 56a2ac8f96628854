import type { PasswordPolicy } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import type { PasswordForm } from '../hooks/usePasswordForm';
import { enterMovesTo, enterSubmits } from './enterKey';
import { PasswordRules } from './PasswordRules';

const NEW_PASSWORD = { secret: true, autoComplete: 'new-password' } as const;

export function PasswordFields({ form, policy }: { form: PasswordForm; policy: PasswordPolicy }): ReactElement {
    const newPassword = useWatch({ control: form.control, name: 'newPassword' });
    return (
        <>
            <FormText
                {...enterMovesTo(form, 'newPassword')}
                name="password"
                label="Current password"
                secret
                autoComplete="current-password"
            />
            <FormText {...enterMovesTo(form, 'repeated')} {...NEW_PASSWORD} name="newPassword" label="New password" />
            <PasswordRules policy={policy} password={newPassword} withHistory />
            <FormText {...enterSubmits(form)} {...NEW_PASSWORD} name="repeated" label="Repeat new password" />
            <Notice tone="danger" message={form.failure} />
            <Button label="Change password" onPress={form.submit} busy={form.busy} />
        </>
    );
}
