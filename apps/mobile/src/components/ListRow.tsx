import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radius, space, tones, type Tone } from '../styles/tokens';
import { useIsTextLarge } from '../styles/useIsTextLarge';
import { Icon, IconTile, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface ListRowProps {
    title: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    /** Pills or a figure at the end of the row. Nothing here may be pressable. */
    status?: ReactNode;
    /** A pill on the title's line, which leaves the detail the row's whole width. */
    badge?: ReactNode;
    /** More lines under the detail, such as a progress bar. */
    children?: ReactNode;
    /** Buttons beside the row, outside its own target. */
    actions?: ReactNode;
    chevron?: boolean;
    /** Makes the row a checkbox, for selecting many. */
    checked?: boolean;
    disabled?: boolean;
    onPress?: () => void;
    onLongPress?: () => void;
}

/** Names often differ only at their ends. A phone can cut one line in its middle, and a browser cannot. */
const TITLE_CUT =
    Platform.OS === 'web' ? { numberOfLines: 2 } : ({ numberOfLines: 1, ellipsizeMode: 'middle' } as const);

export function ListRow(props: ListRowProps): ReactElement {
    const { title, detail, icon, tone = 'brand', status, badge, children, actions, chevron, checked, ...press } = props;
    const isLarge = useIsTextLarge();
    const body = [styles.body, isLarge && [styles.wrapping, styles.mostOfLine]];
    const content = (
        <>
            {checked !== undefined && (
                <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.brandBright} />
            )}
            {icon && (isLarge ? <Icon name={icon} color={tones[tone].ink} /> : <IconTile name={icon} tone={tone} />)}
            <View style={[styles.words, isLarge && styles.mostOfLine]}>
                <Row>
                    <Words size="rowTitle" {...(!isLarge && TITLE_CUT)} style={styles.title}>
                        {title}
                    </Words>
                    {!isLarge && badge}
                </Row>
                {isLarge && <Row>{badge}</Row>}
                {detail !== undefined && (
                    <Words size="caption" color="secondary" numberOfLines={isLarge ? undefined : 3}>
                        {detail}
                    </Words>
                )}
                {children}
            </View>
            {status}
            {chevron && !isLarge && <Icon name="chevron-right" color={colors.faint} />}
        </>
    );
    return (
        <View style={[styles.row, isLarge && styles.wrapping, checked && styles.checked]}>
            {press.onPress ? (
                <Tappable
                    {...press}
                    role={checked === undefined ? 'button' : 'checkbox'}
                    aria-checked={checked}
                    style={body}
                >
                    {content}
                </Tappable>
            ) : (
                <View style={body}>{content}</View>
            )}
            {Boolean(actions) && <Row style={styles.actions}>{actions}</Row>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.md },
    checked: { backgroundColor: colors.raised },
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 56,
        padding: space.sm,
        borderRadius: radius.md,
    },
    actions: { gap: space.xs, marginLeft: 'auto' },
    words: { flex: 1, minWidth: 0 },
    title: { flex: 1 },
    // With large text an icon still fits beside the words, while a pill or a button goes beneath them.
    wrapping: { flexWrap: 'wrap', rowGap: space.xs },
    mostOfLine: { minWidth: '65%' },
});
