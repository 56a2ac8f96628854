import type { Refusal } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useSignInFlow } from '../features/auth/hooks/useSignInFlow';
import { DevicePendingPage } from '../features/auth/pages/DevicePendingPage';
import { ExpiredPasswordPage } from '../features/auth/pages/ExpiredPasswordPage';
import { SignInPage } from '../features/auth/pages/SignInPage';
import { AdmittedPage } from '../features/mfa/pages/AdmittedPage';
import { CodePage } from '../features/mfa/pages/CodePage';
import { RequiredSetUpPage } from '../features/mfa/pages/RequiredSetUpPage';

export function SignedOut({ reason }: { reason: Refusal | null }): ReactElement {
    const [state, flow] = useSignInFlow(reason);
    switch (state.phase) {
        case 'credentials':
            return <SignInPage {...{ state, flow }} />;
        case 'code':
            return <CodePage {...{ state, flow }} />;
        case 'device':
            return <DevicePendingPage {...{ state, flow }} />;
        case 'newPassword':
            return <ExpiredPasswordPage {...{ state, flow }} />;
        case 'setUp':
            return <RequiredSetUpPage {...{ state, flow }} />;
        case 'admitted':
            return <AdmittedPage {...{ state, flow }} />;
    }
}
