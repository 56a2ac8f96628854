import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';
import { QueueControls } from '../components/QueueControls';
import { TransferRow } from '../components/TransferRow';
import { UploadsElsewhere } from '../components/UploadsElsewhere';
import { describeQueue } from '../domain/wording';
import { useTransfersPage } from '../hooks/useTransfersPage';

export function TransfersPage(): ReactElement {
    const { transfers, summary, online, rowActions, queueActions, elsewhere, question, closeQuestion } =
        useTransfersPage();
    const header = (
        <View style={styles.header}>
            {online && elsewhere.failure !== undefined && (
                <Notice tone="warning" message={`Uploads from your other devices are not shown. ${elsewhere.failure}`}>
                    <Button label="Retry" kind="quiet" compact onPress={elsewhere.refresh} />
                </Notice>
            )}
            {elsewhere.uploads.length > 0 && (
                <UploadsElsewhere uploads={elsewhere.uploads} disabled={!online} onCancel={elsewhere.cancel} />
            )}
            {elsewhere.uploads.length > 0 && transfers.length > 0 && (
                <Words role="heading" aria-level={2} size="overline" color="secondary" style={styles.ownTitle}>
                    On this device
                </Words>
            )}
        </View>
    );
    return (
        <Page
            layout="list"
            narrow
            icon="swap-vertical"
            overline="Your files"
            title="Transfers"
            subtitle={describeQueue(summary)}
        >
            <QueueControls summary={summary} actions={queueActions} />
            <DataList
                source={{ rows: transfers, error: null, retry: elsewhere.refresh }}
                header={header}
                renderRow={(transfer) => <TransferRow transfer={transfer} online={online} actions={rowActions} />}
                empty={
                    <EmptyState
                        icon="swap-vertical"
                        message="No transfers on this device"
                        detail="Upload or download a file, and follow it here."
                    />
                }
            />
            {question && (
                <ConfirmDialog
                    {...question}
                    icon="close-circle-outline"
                    danger
                    closeLabel="Keep"
                    onClose={closeQuestion}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    header: { gap: space.sm, paddingVertical: space.xs },
    ownTitle: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
