import { codeFormSchema } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { StepPage } from '../../auth/components/StepPage';
import type { StepProps } from '../../auth/hooks/useSignInFlow';
import { CodeField } from '../components/CodeField';

export function CodePage({ state: { login }, flow }: StepProps<'code'>): ReactElement {
    const form = useSchemaForm(codeFormSchema, { code: '' }, (answer) => flow.advance(login, answer));
    return (
        <StepPage
            flow={flow}
            icon="shield-key-outline"
            title="Enter your code"
            subtitle="This account has a second factor"
        >
            <CodeField form={form} name="code" autoFocus />
            <Notice tone="danger" message={form.failure} />
            <Button label="Verify" onPress={form.submit} busy={form.busy} />
        </StepPage>
    );
}
