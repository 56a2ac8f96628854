import type { Device } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/tokens';
import { DEVICE_STATE_PILLS } from '../../auth/components/deviceLook';
import { deviceLine } from '../domain/deviceWording';
import { useConsoleCall } from '../hooks/useConsoleCall';
import { useDeviceDecision } from '../hooks/useDeviceDecision';

/** A device with whatever can be decided about it in its present state. */
export function DeviceRow({ device }: { device: Device }): ReactElement {
    const { id, name, state } = device;
    const call = useConsoleCall();
    const { decide, disabled } = useDeviceDecision([id]);
    const [revoking, setRevoking] = useState(false);
    const named = (label: string): { label: string; spokenLabel: string } => ({
        label,
        spokenLabel: `${label} ${name}`,
    });
    const small = { compact: true, disabled };
    return (
        <Row wrap style={styles.row}>
            <View style={styles.line}>
                <ListRow {...deviceLine(device)} />
            </View>
            <Row wrap style={styles.decisions}>
                <Pill {...DEVICE_STATE_PILLS[state]} />
                {state === 'pending' && (
                    <Button {...named('Reject')} {...small} kind="danger" onPress={() => decide('rejected')} />
                )}
                {state === 'approved' ? (
                    <Button {...named('Revoke')} {...small} kind="secondary" onPress={() => setRevoking(true)} />
                ) : (
                    <Button
                        {...named('Approve')}
                        {...small}
                        kind={state === 'pending' ? 'primary' : 'secondary'}
                        onPress={() => decide('approved')}
                    />
                )}
            </Row>
            {revoking && (
                <ConfirmDialog
                    icon="cellphone-remove"
                    title="Revoke this device?"
                    subject={name}
                    consequence="It is signed out, and wipes its Stowgate data when it next connects. It cannot sign in until you approve it again. Their other devices keep working."
                    danger
                    confirmLabel="Revoke"
                    onConfirm={() => call('decideDevices', { deviceIds: [id], decision: 'rejected' }, 'Device revoked')}
                    onClose={() => setRevoking(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { gap: 0, justifyContent: 'flex-end' },
    line: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
    decisions: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
