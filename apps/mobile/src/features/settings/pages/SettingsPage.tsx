import { formatDate } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import { QuotaBar } from '../../files/components/QuotaBar';
import { IdleTimeField } from '../../security/components/IdleTimeField';
import { Profile } from '../components/Profile';
import { SignOutButton } from '../components/SignOutButton';
import { useSettingsPage } from '../hooks/useSettingsPage';
import { APP_VERSION } from '../services/appVersion';

export function SettingsPage(): ReactElement {
    const { user, notices, open } = useSettingsPage();
    return (
        <Page icon="cog-outline" overline="Account" title="Settings">
            {notices.map((notice) => (
                <Notice key={notice} tone="warning" message={notice} />
            ))}
            <Profile />
            <Section title="My space">
                <QuotaBar />
            </Section>
            <Section title="Protection" flush>
                <ListRow
                    icon="lock-reset"
                    title="Change Password"
                    detail={`Last changed on ${formatDate(user.pwChangedAt)}`}
                    chevron
                    onPress={open('ChangePassword')}
                />
                <ListRow
                    icon="shield-key-outline"
                    title="Second Factor"
                    detail="Authenticator codes"
                    status={user.hasSecondFactor ? <Pill label="On" tone="success" /> : <Pill label="Off" />}
                    chevron
                    onPress={open('SecondFactor')}
                />
                <ListRow
                    icon="devices"
                    title="My Devices"
                    detail="Where you are signed in"
                    chevron
                    onPress={open('MyDevices')}
                />
                <ListRow
                    icon="history"
                    title="Recent Sign-ins"
                    detail="Every attempt on your account"
                    chevron
                    onPress={open('RecentSignIns')}
                />
            </Section>
            <Section title="This device">
                <IdleTimeField />
                <SignOutButton />
            </Section>
            <Section flush>
                <ListRow
                    icon="information-outline"
                    tone="neutral"
                    title="About and credits"
                    detail={APP_VERSION}
                    chevron
                    onPress={open('About')}
                />
            </Section>
        </Page>
    );
}
