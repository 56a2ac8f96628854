import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { fileKind } from '../../../components/fileKind';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Pill, type PillProps } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';
import { fractionOf } from '../domain/summary';
import { describePace, describeTransfer } from '../domain/wording';
import type { RowActions } from '../hooks/useRowActions';
import { hasLocalCopy, isActive, isFinished, type Transfer, type TransferState } from '../model/transfer';

const PILLS: Record<Exclude<TransferState, 'running'>, PillProps> = {
    queued: { label: 'Queued' },
    paused: { label: 'Paused', tone: 'warning' },
    needsFile: { label: 'Stopped', tone: 'warning' },
    failed: { label: 'Failed', tone: 'danger' },
    done: { label: 'Done', tone: 'success' },
    cancelled: { label: 'Cancelled' },
};

interface TransferRowProps {
    transfer: Transfer;
    online: boolean;
    actions: RowActions;
}

export function TransferRow({ transfer, online, actions }: TransferRowProps): ReactElement {
    const { name, bytesDone } = transfer;
    const { handOver } = actions;
    const state = transfer.state === 'running' && !online ? 'queued' : transfer.state;
    const pill = state === 'running' ? undefined : PILLS[state];
    const showsBar = state === 'running' || (bytesDone > 0 && !isFinished(transfer));
    const button = (label: string, icon: IconName, act: (transfer: Transfer) => void): ReactElement => (
        <IconButton label={label} icon={icon} onPress={() => act(transfer)} />
    );

    return (
        <View testID="stowgate.transfers.row">
            <ListRow
                {...fileKind(name)}
                title={name}
                onPress={handOver && hasLocalCopy(transfer) ? () => handOver('open', transfer) : undefined}
                actions={
                    <View style={styles.buttons}>
                        {isActive(transfer) && button(`Pause ${name}`, 'pause', actions.pause)}
                        {state === 'paused' && button(`Resume ${name}`, 'play', actions.resume)}
                        {state === 'failed' && button(`Retry ${name}`, 'refresh', actions.resume)}
                        {state === 'needsFile' &&
                            button(`Choose ${name} again`, 'folder-open-outline', actions.chooseFile)}
                        {!isFinished(transfer) && button(`Cancel ${name}`, 'close', actions.cancel)}
                        {hasLocalCopy(transfer) &&
                            (handOver
                                ? button(`Share ${name}`, 'share-variant-outline', () => handOver('share', transfer))
                                : button(`Download ${name} again`, 'download-outline', actions.downloadAgain))}
                    </View>
                }
            >
                <View style={styles.lines}>
                    <Row wrap style={styles.status}>
                        {pill && <Pill {...pill} />}
                        <Words size="caption" color={state === 'failed' ? 'danger' : 'secondary'} style={styles.detail}>
                            {describeTransfer(transfer, online)}
                        </Words>
                    </Row>
                    {showsBar && <ProgressBar label={name} fraction={fractionOf(transfer)} tone={pill && 'neutral'} />}
                    {state === 'running' && (
                        <Words size="caption" color="faint" style={styles.detail}>
                            {describePace(transfer)}
                        </Words>
                    )}
                </View>
            </ListRow>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row' },
    lines: { gap: space.xs, marginTop: space.xxs },
    status: { rowGap: space.xxs },
    detail: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
