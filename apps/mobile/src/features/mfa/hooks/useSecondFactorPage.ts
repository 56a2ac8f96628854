import type { AuthenticatorKey, Proof } from '@stowgate/shared';
import { useState } from 'react';

import { useClient } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import type { FactorChange } from '../components/ProofDialog';

type View =
    | { name: 'overview'; asked: FactorChange | null }
    | { name: 'setUp'; offer: AuthenticatorKey }
    | { name: 'codes'; recoveryCodes: string[] };

interface SecondFactorPage {
    view: View;
    ask: (change: FactorChange) => void;
    prove: (proof: Proof) => Promise<void>;
    confirm: (answer: { code: string }) => Promise<void>;
    close: () => void;
}

const OVERVIEW: View = { name: 'overview', asked: null };

export function useSecondFactorPage(): SecondFactorPage {
    const { call } = useClient();
    const toasts = useToasts();
    const [view, setView] = useState<View>(OVERVIEW);

    async function viewAfter(proof: Proof): Promise<View> {
        const asked = view.name === 'overview' && view.asked;
        if (asked === 'renewCodes') return { name: 'codes', ...(await call('renewRecoveryCodes', proof)) };
        if (asked !== 'turnOff') return { name: 'setUp', offer: await call('beginSecondFactor', proof) };
        await call('turnOffSecondFactor', proof);
        toasts.success('Second factor turned off');
        return OVERVIEW;
    }

    return {
        view,
        ask: (asked) => setView({ name: 'overview', asked }),
        prove: async (proof) => setView(await viewAfter(proof)),
        confirm: async (answer) => setView({ name: 'codes', ...(await call('confirmSecondFactor', answer)) }),
        close: () => setView(OVERVIEW),
    };
}
