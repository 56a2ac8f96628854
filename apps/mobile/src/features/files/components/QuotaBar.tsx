import { formatSize } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../app/state/account';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { space, type Tone } from '../../../styles/tokens';

const NEARLY_FULL = 0.9;

function toneOf(fraction: number): Tone {
    if (fraction < NEARLY_FULL) return 'brand';
    return fraction < 1 ? 'warning' : 'danger';
}

export function QuotaBar(): ReactElement {
    const { usedBytes, reservedBytes, quotaBytes } = useAccount().user;
    return (
        <View style={styles.quota}>
            <Row wrap style={styles.figures}>
                <Words size="caption" color="secondary">
                    {`${formatSize(usedBytes)} of ${formatSize(quotaBytes)} used`}
                </Words>
                {reservedBytes > 0 && (
                    <Words
                        size="caption"
                        color="secondary"
                    >{`${formatSize(reservedBytes)} reserved for uploads`}</Words>
                )}
            </Row>
            <ProgressBar
                label="Space used"
                fraction={usedBytes / quotaBytes}
                pendingFraction={reservedBytes / quotaBytes}
                tone={toneOf((usedBytes + reservedBytes) / quotaBytes)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    quota: { gap: space.xs, minWidth: 240 },
    figures: { justifyContent: 'space-between', columnGap: space.md, rowGap: 0 },
});
