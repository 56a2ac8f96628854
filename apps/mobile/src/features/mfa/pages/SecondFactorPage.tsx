import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { FactorOverview } from '../components/FactorOverview';
import { ProofDialog } from '../components/ProofDialog';
import { RecoveryCodes } from '../components/RecoveryCodes';
import { SetUpForm } from '../components/SetUpForm';
import { useSecondFactorPage } from '../hooks/useSecondFactorPage';

export function SecondFactorPage(): ReactElement {
    const { view, ask, prove, confirm, close } = useSecondFactorPage();
    return (
        // A key for each view, so that each starts scrolled to its top.
        <Page key={view.name} icon="shield-key-outline" overline="Settings" title="Second Factor">
            {view.name === 'overview' && (
                <>
                    <FactorOverview onAsk={ask} />
                    {view.asked && <ProofDialog change={view.asked} onProof={prove} onClose={close} />}
                </>
            )}
            {view.name === 'setUp' && (
                <>
                    <SetUpForm offer={view.offer} onConfirm={confirm} />
                    <Button label="Cancel" kind="secondary" onPress={close} />
                </>
            )}
            {view.name === 'codes' && (
                <>
                    <RecoveryCodes codes={view.recoveryCodes} />
                    <Button label="I have saved them" onPress={close} />
                </>
            )}
        </Page>
    );
}
