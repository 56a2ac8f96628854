import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { OwnDeviceRow } from '../components/OwnDeviceRow';
import { useMyDevicesPage } from '../hooks/useMyDevicesPage';

const DIALOG = { icon: 'logout', danger: true, confirmLabel: 'Sign out' } as const;

export function MyDevicesPage(): ReactElement {
    const { devices, online, leaving, setLeaving, signOutDevice, signOutEverywhere } = useMyDevicesPage();
    const close = (): void => setLeaving(null);
    return (
        <Page layout="list" narrow icon="devices" overline="Settings" title="My Devices">
            <Row>
                <Button
                    label="Sign out everywhere"
                    kind="danger"
                    icon="logout"
                    compact
                    disabled={!online}
                    onPress={() => setLeaving('all')}
                />
            </Row>
            <DataList
                source={devices}
                empty={<EmptyState icon="devices" message="No devices yet" />}
                renderRow={(device) => <OwnDeviceRow device={device} disabled={!online} onSignOut={setLeaving} />}
            />
            {leaving === 'all' && (
                <ConfirmDialog
                    {...DIALOG}
                    title="Sign out everywhere?"
                    consequence="Every device is signed out, this one and your desktop agents too. Their transfers and backups stop."
                    onConfirm={signOutEverywhere}
                    onClose={close}
                />
            )}
            {leaving && leaving !== 'all' && (
                <ConfirmDialog
                    {...DIALOG}
                    title="Sign out this device?"
                    subject={leaving.name}
                    consequence="Its transfers stop, and the app removes the lists and copies that it keeps there."
                    onConfirm={() => signOutDevice(leaving)}
                    onClose={close}
                />
            )}
        </Page>
    );
}
