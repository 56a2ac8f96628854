import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { GatePage } from '../../../components/GatePage';
import type { SignInFlow } from '../hooks/useSignInFlow';

/** A later step of sign-in, with the way back to the first. */
export function StepPage({
    flow,
    children,
    ...page
}: ComponentProps<typeof GatePage> & { flow: SignInFlow }): ReactElement {
    return (
        <GatePage {...page}>
            {children}
            <Button label="Back to sign-in" kind="quiet" onPress={flow.startOver} />
        </GatePage>
    );
}
