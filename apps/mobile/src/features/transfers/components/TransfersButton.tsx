import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

import type { ScreenName } from '../../../app/feature';
import { useAppNavigation } from '../../../app/navigation/hooks';
import { useHasTabBar } from '../../../app/navigation/tabs';
import { useOnline } from '../../../app/state/services';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { colors, radius, shadows, space, TAB_BAR_PT, tones, type Tone } from '../../../styles/tokens';
import { fractionOf, type QueueSummary } from '../domain/summary';
import { describeQueue } from '../domain/wording';
import { useQueueState } from '../hooks/useQueueState';

const SIZE_PT = 56;
const RING_PT = 4;
const RING = { cx: SIZE_PT / 2, cy: SIZE_PT / 2, r: (SIZE_PT - RING_PT) / 2, strokeWidth: RING_PT, fill: 'none' };
const RING_LENGTH_PT = 2 * Math.PI * RING.r;
const MAX_COUNT = 999;

/** Where transfers are started. Elsewhere it could cover a form. */
const SHOWN_ON: string[] = ['Home', 'Folder', 'FileDetail', 'Search', 'PcFolder'];

export function TransfersButton({ screenName }: { screenName: ScreenName }): ReactElement | null {
    const navigation = useAppNavigation();
    const { transfers, summary } = useQueueState();
    const { icon, tone } = lookOf(summary, useOnline());
    const insets = useSafeAreaInsets();
    const aboveTabs = useHasTabBar() && screenName === 'Home';
    if (transfers.length === 0 || !SHOWN_ON.includes(screenName)) return null;

    const { ink } = tones[tone];
    const count = transfers.length - summary.finished;
    const fraction = summary.active + summary.paused > 0 ? fractionOf(summary) : 1;
    const place = { right: insets.right + space.md, bottom: insets.bottom + (aboveTabs ? TAB_BAR_PT : 0) + space.md };
    return (
        <Tappable
            aria-label={`Transfers: ${describeQueue(summary)}`}
            onPress={() => navigation.navigate('Transfers')}
            style={[styles.button, place]}
        >
            <View aria-hidden style={styles.ring}>
                <Svg width={SIZE_PT} height={SIZE_PT}>
                    <Circle {...RING} stroke={colors.borderStrong} />
                    <Circle
                        {...RING}
                        stroke={ink}
                        strokeLinecap="round"
                        strokeDasharray={[fraction * RING_LENGTH_PT, RING_LENGTH_PT]}
                    />
                </Svg>
            </View>
            <Icon name={icon} size={26} color={ink} />
            {count > 0 && (
                <View style={[styles.count, { backgroundColor: summary.stuck > 0 ? colors.danger : ink }]}>
                    <Words size="caption" bold color="canvas" maxFontSizeMultiplier={1.2}>
                        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
                    </Words>
                </View>
            )}
        </Tappable>
    );
}

function lookOf({ active, paused, stuck }: QueueSummary, online: boolean): { icon: IconName; tone: Tone } {
    if (active > 0)
        return online ? { icon: 'swap-vertical', tone: 'brand' } : { icon: 'clock-outline', tone: 'warning' };
    if (stuck > 0) return { icon: 'exclamation-thick', tone: 'danger' };
    return paused > 0 ? { icon: 'pause', tone: 'warning' } : { icon: 'check', tone: 'success' };
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        width: SIZE_PT,
        height: SIZE_PT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: colors.raised,
        boxShadow: shadows.floating,
    },
    // A circle's stroke starts at three o'clock.
    ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    count: {
        position: 'absolute',
        top: -space.xs,
        right: -space.xs,
        minWidth: 22,
        alignItems: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: colors.canvas,
    },
});
