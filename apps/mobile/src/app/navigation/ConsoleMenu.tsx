import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { FEATURES } from '../features';
import { useAccount } from '../state/account';
import { useAppNavigation } from './hooks';

export function ConsoleMenu(): ReactElement {
    const { company } = useAccount();
    const navigation = useAppNavigation();
    const screens = FEATURES.flatMap((feature) => feature.screens ?? []);
    return (
        <Page icon="shield-crown-outline" overline={company.name} title="Console">
            <Section flush>
                {screens.map(
                    ({ name, title, consoleEntry }) =>
                        consoleEntry && (
                            <ListRow
                                key={name}
                                {...consoleEntry}
                                title={title}
                                chevron
                                onPress={() => navigation.dispatch(CommonActions.navigate(name))}
                            />
                        ),
                )}
            </Section>
        </Page>
    );
}
