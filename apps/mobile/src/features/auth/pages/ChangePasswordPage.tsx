import type { ReactElement } from 'react';

import { DiscardGuard } from '../../../components/DiscardGuard';
import { Page } from '../../../components/Page';
import { PasswordFields } from '../components/PasswordFields';
import { useChangePasswordPage } from '../hooks/useChangePasswordPage';

export function ChangePasswordPage(): ReactElement {
    const { form, policy } = useChangePasswordPage();
    return (
        <Page icon="lock-reset" overline="Settings" title="Change Password" subtitle="Signs out your other devices">
            <PasswordFields form={form} policy={policy} />
            <DiscardGuard unsaved={form.unsaved} />
        </Page>
    );
}
