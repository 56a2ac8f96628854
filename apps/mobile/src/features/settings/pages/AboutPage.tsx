import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useAction } from '../../../app/state/useAction';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Section';
import { APP_VERSION } from '../services/appVersion';

const CREDITS = [
    { title: 'IP Geolocation by DB-IP', detail: 'Places of sign-ins · CC BY 4.0', url: 'https://db-ip.com' },
    { title: 'Material Design Icons', detail: 'By Pictogrammers · Apache 2.0', url: 'https://pictogrammers.com' },
    { title: 'PDF.js', detail: 'PDF previews, by Mozilla · Apache 2.0', url: 'https://mozilla.github.io/pdf.js/' },
    { title: 'React Native', detail: 'By Meta · MIT', url: 'https://reactnative.dev' },
    { title: 'Expo', detail: 'By 650 Industries · MIT', url: 'https://expo.dev' },
    { title: 'Firebase SDK', detail: 'By Google · Apache 2.0', url: 'https://firebase.google.com' },
];

export function AboutPage(): ReactElement {
    const visit = useAction((url: string) => Linking.openURL(url));
    return (
        <Page icon="information-outline" overline="Settings" title="About Stowgate" subtitle={APP_VERSION}>
            <Section title="Credits" flush>
                {CREDITS.map(({ url, ...credit }) => (
                    <ListRow
                        key={url}
                        {...credit}
                        status={<Icon name="open-in-new" size={18} />}
                        onPress={() => visit.run(url)}
                    />
                ))}
            </Section>
        </Page>
    );
}
