import { loginSchema, type Refusal } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useClient, useServices } from '../../../app/state/services';
import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { GatePage } from '../../../components/GatePage';
import { Notice } from '../../../components/Notice';

export function SignInPage({ reason }: { reason: Refusal | null }): ReactElement {
    const client = useClient();
    const services = useServices();
    const form = useSchemaForm(loginSchema, { company: '', user: '', password: '' }, async (login) => {
        const { token } = await client.call('signIn', { ...login, device: await services.deviceIdentity() });
        await client.session.begin(token);
    });
    return (
        <GatePage title="Stowgate" subtitle="Your company's files, under your company's rules">
            <Notice tone="danger" message={form.failure ?? reason?.message} />
            <FormText control={form.control} name="company" label="Company ID" autoCapitalize="none" />
            <FormText control={form.control} name="user" label="User ID" autoCapitalize="none" />
            <FormText control={form.control} name="password" label="Password" secret onSubmitEditing={form.submit} />
            <Button label="Sign in" onPress={form.submit} busy={form.busy} />
        </GatePage>
    );
}
