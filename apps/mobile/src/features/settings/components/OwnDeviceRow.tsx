import { DEVICE_TYPE_LABELS, formatDateTime } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Pill, type PillProps } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/tokens';
import { DEVICE_ICONS, DEVICE_STATE_PILLS } from '../../auth/components/deviceLook';
import type { OwnDevice } from '../hooks/useMyDevicesPage';

const STANDING_PILLS: Record<OwnDevice['standing'], PillProps | null> = {
    current: { label: 'This device', tone: 'brand' },
    signedIn: { label: 'Signed in', tone: 'success' },
    signedOut: { label: 'Signed out' },
    unknown: null,
};

interface OwnDeviceRowProps {
    device: OwnDevice;
    disabled: boolean;
    onSignOut: (device: OwnDevice) => void;
}

export function OwnDeviceRow({ device, disabled, onSignOut }: OwnDeviceRowProps): ReactElement {
    const { name, type, state, standing, lastSeenAt } = device;
    const pill = state === 'approved' ? STANDING_PILLS[standing] : DEVICE_STATE_PILLS[state];
    return (
        <ListRow
            icon={DEVICE_ICONS[type]}
            title={name}
            detail={`${DEVICE_TYPE_LABELS[type]} · Last seen ${formatDateTime(lastSeenAt)}`}
            actions={
                (standing === 'signedIn' || standing === 'current') && (
                    <Row style={styles.action}>
                        <Button
                            label="Sign out"
                            spokenLabel={`Sign out ${name}`}
                            kind="secondary"
                            compact
                            disabled={disabled}
                            onPress={() => onSignOut(device)}
                        />
                    </Row>
                )
            }
        >
            <Row style={styles.pill}>{pill && <Pill {...pill} />}</Row>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    action: { paddingRight: space.sm },
    pill: { paddingTop: space.xs },
});
