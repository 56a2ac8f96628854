import { SECOND_FACTOR_LABELS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Section';
import { Select } from '../../../components/Select';
import { Toggle } from '../../../components/Toggle';
import { DeviceModeSection, NetworkSitesSection } from '../components/AdmissionSections';
import { Columns } from '../components/Columns';
import { NetworkPreview } from '../components/NetworkPreview';
import { PasswordPolicySection } from '../components/PasswordPolicySection';
import { choicesOf, idleChoices } from '../domain/choices';
import { useSecurityPage } from '../hooks/useSecurityPage';

export function SecurityPage(): ReactElement {
    const model = useSecurityPage();
    const { controlOf, question } = model;
    const admission = (
        <>
            <DeviceModeSection {...model} />
            <NetworkSitesSection {...model} />
            <Section title="Phones and PCs">
                <Toggle
                    {...controlOf('remoteAccess')}
                    detail="People can open files on their own PCs through the desktop agent"
                />
                <Toggle {...controlOf('blockScreenshots')} detail="In the phone app. A browser cannot block them." />
            </Section>
        </>
    );
    const signIn = (
        <>
            <PasswordPolicySection />
            <Section title="Sign-in">
                <Select
                    {...controlOf('secondFactor')}
                    choices={choicesOf(SECOND_FACTOR_LABELS)}
                    hint="Whoever must have one, and has none, is signed out to set it up"
                />
                <Select
                    {...controlOf('idleMinutes')}
                    label="Longest idle time"
                    choices={idleChoices(model.company.idleMinutes)}
                    hint="After this a phone locks the app, and a browser signs out"
                />
            </Section>
        </>
    );
    return (
        <Page layout="board" icon="shield-lock-outline" overline="Console" title="Security">
            <Columns first={admission} second={signIn} />
            {question && <ConfirmDialog {...question}>{question.enforces && <NetworkPreview />}</ConfirmDialog>}
        </Page>
    );
}
