import type { PasswordPolicy } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { useClient } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { usePasswordForm, type PasswordForm } from './usePasswordForm';

export function useChangePasswordPage(): { form: PasswordForm; policy: PasswordPolicy } {
    const client = useClient();
    const toasts = useToasts();
    const navigation = useAppNavigation();
    const { company: policy } = useAccount();
    const form = usePasswordForm(policy, async (change) => {
        await client.call('changePassword', change);
        toasts.success('Password changed. Your other devices were signed out');
        if (navigation.isFocused()) navigation.goBack();
    });
    return { form, policy };
}
