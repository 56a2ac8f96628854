import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { useClient } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Section';

export function SettingsPage(): ReactElement {
    const { user } = useAccount();
    const signOut = useAction(useClient().signOut);
    return (
        <Page icon="cog-outline" overline="Account" title="Settings">
            <Section title="Who I am" flush>
                <ListRow icon="account-outline" title={user.name} detail={user.email} />
            </Section>
            <Button label="Sign out" kind="secondary" icon="logout" onPress={signOut.run} busy={signOut.busy} />
        </Page>
    );
}
