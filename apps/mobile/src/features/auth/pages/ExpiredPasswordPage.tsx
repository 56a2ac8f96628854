import { wrongCurrentPassword } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { PasswordFields } from '../components/PasswordFields';
import { StepPage } from '../components/StepPage';
import { usePasswordForm } from '../hooks/usePasswordForm';
import type { StepProps } from '../hooks/useSignInFlow';

export function ExpiredPasswordPage({ state, flow }: StepProps<'newPassword'>): ReactElement {
    const { login, policy, reason } = state;
    const form = usePasswordForm(policy, async ({ password, newPassword }) => {
        // The gate has just accepted this password, so a slip in typing it again need not count as a guess.
        if (password !== login.password) throw wrongCurrentPassword();
        await flow.advance(login, { newPassword });
    });
    return (
        <StepPage flow={flow} icon="lock-reset" title="Change Password" subtitle={reason}>
            <PasswordFields form={form} policy={policy} />
        </StepPage>
    );
}
