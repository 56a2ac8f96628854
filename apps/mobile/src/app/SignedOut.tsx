import type { Refusal } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { SignInPage } from '../features/auth/pages/SignInPage';

export function SignedOut({ reason }: { reason: Refusal | null }): ReactElement {
    return <SignInPage reason={reason} />;
}
