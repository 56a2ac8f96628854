import { DEVICE_POLL_MS } from '@stowgate/shared';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAction, type Action } from '../../../app/state/useAction';
import type { StepProps } from './useSignInFlow';

interface DevicePendingPage {
    retry: Action;
    checkedAt: Date;
    failure: string | undefined;
}

export function useDevicePendingPage({ state, flow }: StepProps<'device'>): DevicePendingPage {
    const [checkedAt, setCheckedAt] = useState(() => new Date());
    const [failure, setFailure] = useState<string>();
    const retry = useAction(async () => {
        await flow.advance(state.login);
        setFailure(undefined);
        setCheckedAt(new Date());
    }, setFailure);

    // Never two tries at once, since the second one's session would end the first one's.
    const isWaiting = state.deviceState === 'pending' && !retry.busy;
    const poll = useEffectEvent(() => retry.run());
    useEffect(() => {
        if (!isWaiting) return undefined;
        const timer = setInterval(poll, DEVICE_POLL_MS);
        return () => clearInterval(timer);
    }, [isWaiting]);

    return { retry, checkedAt, failure };
}
