import type { User } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { USER_ACTIONS, type UserAction } from '../domain/userActions';
import { useConsoleCall } from '../hooks/useConsoleCall';

interface UserActionDialogProps {
    user: User;
    action: UserAction;
    onClose: () => void;
}

export function UserActionDialog({ user, action, onClose }: UserActionDialogProps): ReactElement {
    const call = useConsoleCall();
    const { done, ...wording } = USER_ACTIONS[action];
    return (
        <ConfirmDialog
            {...wording}
            subject={`${user.name} (${user.loginId})`}
            onConfirm={() => call(action, { userId: user.id }, done)}
            onClose={onClose}
        />
    );
}
