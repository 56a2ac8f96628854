import { useState, type ReactElement } from 'react';

import { useClient } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { GatePage } from '../../../components/GatePage';
import { Notice } from '../../../components/Notice';
import type { StepProps } from '../../auth/hooks/useSignInFlow';
import { RecoveryCodes } from '../components/RecoveryCodes';

const AFTER_SET_UP = { icon: 'shield-check-outline', tone: 'success', title: 'Your second factor is on' } as const;
const AFTER_RESET = {
    icon: 'shield-alert-outline',
    tone: 'warning',
    title: 'Your account was reset',
    subtitle: 'Whoever resets an account can open its My Box. If you did not ask for this, tell your security team.',
} as const;

/** What must be seen between the gate and the app: new recovery codes, and an admin's resets. */
export function AdmittedPage({ state: { token, recoveryCodes, notices }, flow }: StepProps<'admitted'>): ReactElement {
    const { session } = useClient();
    const [failure, setFailure] = useState<string>();
    const enter = useAction(() => session.begin(token), setFailure);
    const hasCodes = recoveryCodes.length > 0;
    return (
        <GatePage {...(hasCodes ? AFTER_SET_UP : AFTER_RESET)}>
            {notices.map((notice) => (
                <Notice key={notice} tone="warning" message={notice} />
            ))}
            {hasCodes && <RecoveryCodes codes={recoveryCodes} />}
            <Notice tone="danger" message={failure} />
            <Button label={hasCodes ? 'I have saved them' : 'Continue'} onPress={enter.run} busy={enter.busy} />
            {failure !== undefined && <Button label="Back to sign-in" kind="quiet" onPress={flow.startOver} />}
        </GatePage>
    );
}
