import { advanceSignIn, type Login, type Refusal, type SignInAnswer, type SignInState } from '@stowgate/shared';
import { useCallback, useRef, useState } from 'react';

import { useClient, useServices } from '../../../app/state/services';
import { useBackButton } from '../../../components/useBackButton';
import { rememberLogin } from '../services/lastLogin';

export interface SignInFlow {
    /** Rejects when the same step can be tried again. */
    advance: (login: Login, answer?: SignInAnswer) => Promise<void>;
    startOver: () => void;
}

export interface StepProps<Phase extends SignInState['phase']> {
    state: Extract<SignInState, { phase: Phase }>;
    flow: SignInFlow;
}

/** `endedBy` is why the last session ended, which is shown until the next try. */
export function useSignInFlow(endedBy: Refusal | null): [SignInState, SignInFlow] {
    const client = useClient();
    const services = useServices();
    const [reached, setReached] = useState<SignInState | null>(null);
    const state: SignInState = reached ?? { phase: 'credentials', refusal: endedBy };
    const round = useRef(0);

    const startOver = useCallback(() => {
        round.current += 1;
        setReached({ phase: 'credentials', refusal: null });
    }, []);

    async function advance(login: Login, answer?: SignInAnswer): Promise<void> {
        const startedIn = round.current;
        const next = await advanceSignIn(client.call, await services.deviceIdentity(), login, answer);
        // Someone who pressed Back and walked away must not be signed in by a late answer.
        if (startedIn !== round.current) return;
        if (next.phase !== 'credentials') await rememberLogin(login);
        const hasNothingToShow = next.phase === 'admitted' && next.recoveryCodes.length + next.notices.length === 0;
        if (hasNothingToShow) await client.session.begin(next.token);
        else setReached(next);
    }

    const canGoBack = state.phase !== 'credentials' && state.phase !== 'admitted';
    useBackButton(canGoBack ? startOver : null);

    return [state, { advance, startOver }];
}
