import { passwordResetSchema, type User } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Dialog } from '../../../components/Dialog';
import { useClosing } from '../../../components/useClosing';
import { useConsoleCall } from '../hooks/useConsoleCall';
import { TemporaryPassword } from './TemporaryPassword';

export function ResetPasswordDialog({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
    const call = useConsoleCall();
    const { close, fail } = useClosing(onClose);
    const form = useSchemaForm(passwordResetSchema, { userId: user.id, password: '' }, (reset) =>
        call('resetPassword', reset, 'Password reset').then(close, fail),
    );
    return (
        <Dialog
            icon="lock-reset"
            title="Reset the password?"
            subject={user.name}
            consequence="They are signed out on every device, and told of the reset at each sign-in for 30 days."
            failure={form.failure}
            action={{ label: 'Reset', onPress: form.submit, busy: form.busy }}
            onClose={close}
        >
            <TemporaryPassword
                control={form.control}
                label="Temporary password"
                withHistory
                onSubmitEditing={form.submit}
            />
        </Dialog>
    );
}
