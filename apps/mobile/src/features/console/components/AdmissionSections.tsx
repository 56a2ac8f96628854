import { countOf, DEVICE_MODE_LABELS, type Policy } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Toggle } from '../../../components/Toggle';
import { Words } from '../../../components/Words';
import { colors, space } from '../../../styles/tokens';
import { choicesOf } from '../domain/choices';
import type { SecurityPageModel } from '../hooks/useSecurityPage';
import { ConsoleButton } from './ConsoleButton';
import { DeviceRow } from './DeviceRow';
import { ShortList } from './ShortList';

const REQUESTS_SHOWN = 3;
const MODE_MEANINGS: Record<Policy['deviceMode'], string> = {
    open: 'Any device can sign in, unless it is rooted or you have revoked it.',
    approval: 'A new device waits here until an admin approves it.',
};

export function DeviceModeSection({ company, controlOf, requests, openRequests }: SecurityPageModel): ReactElement {
    const waitingCount = requests.rows?.length ?? 0;
    return (
        <Section title="Device mode" flush>
            <View style={styles.rule}>
                <Segmented {...controlOf('deviceMode')} choices={choicesOf(DEVICE_MODE_LABELS)} />
                <Words size="label" color="secondary">
                    {MODE_MEANINGS[company.deviceMode]}
                </Words>
            </View>
            <ShortList
                source={{ ...requests, rows: requests.rows?.slice(0, REQUESTS_SHOWN) ?? null }}
                empty="No pending requests"
                renderRow={(device) => <DeviceRow device={device} />}
            />
            {waitingCount > 1 && (
                <Button
                    label={`Review all ${countOf(waitingCount, 'request')}`}
                    kind="quiet"
                    compact
                    onPress={openRequests}
                />
            )}
        </Section>
    );
}

export function NetworkSitesSection({ controlOf, sites, openSite, addSite }: SecurityPageModel): ReactElement {
    return (
        <Section title="Network sites" flush>
            <View style={styles.rule}>
                <Toggle {...controlOf('networkEnforce')} detail="Refuse every address outside these sites" />
            </View>
            <ShortList
                source={sites}
                empty="No sites yet. Add each office and VPN with its public addresses."
                renderRow={(site) => (
                    <ListRow
                        icon="office-building-marker-outline"
                        title={site.name}
                        detail={site.cidrs.join(', ')}
                        chevron
                        onPress={() => openSite(site)}
                    />
                )}
            />
            <ConsoleButton label="Add site" kind="quiet" icon="plus" compact onPress={addSite} />
        </Section>
    );
}

const styles = StyleSheet.create({
    rule: {
        gap: space.sm,
        margin: space.sm,
        paddingBottom: space.md,
        borderBottomWidth: 1,
        borderColor: colors.border,
    },
});
