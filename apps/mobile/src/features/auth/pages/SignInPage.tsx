import type { ReactElement } from 'react';

import { GatePage } from '../../../components/GatePage';
import { SignInForm } from '../components/SignInForm';
import { useLastLogin } from '../hooks/useLastLogin';
import type { StepProps } from '../hooks/useSignInFlow';

export function SignInPage(step: StepProps<'credentials'>): ReactElement {
    const lastLogin = useLastLogin();
    return (
        <GatePage title="Stowgate" subtitle="Your company's files, by its rules">
            {lastLogin && <SignInForm {...step} lastLogin={lastLogin} />}
        </GatePage>
    );
}
