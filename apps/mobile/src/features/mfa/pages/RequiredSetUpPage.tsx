import type { ReactElement } from 'react';

import { StepPage } from '../../auth/components/StepPage';
import type { StepProps } from '../../auth/hooks/useSignInFlow';
import { SetUpForm } from '../components/SetUpForm';

export function RequiredSetUpPage({ state: { login, reason, key }, flow }: StepProps<'setUp'>): ReactElement {
    return (
        <StepPage flow={flow} icon="shield-key-outline" title="Set up a second factor" subtitle={reason}>
            <SetUpForm key={key.secret} offer={key} onConfirm={(answer) => flow.advance(login, answer)} />
        </StepPage>
    );
}
