import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone } from '../styles/tokens';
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

export function ListRow(props: ListRowProps): ReactElement {
    const { title, detail, icon, tone, status, badge, children, actions, chevron, checked, ...press } = props;
    const content = (
        <>
            {checked !== undefined && (
                <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={colors.brandBright} />
            )}
            {icon && <IconTile name={icon} tone={tone} />}
            <View style={styles.words}>
                <Row>
                    <Words bold numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
                        {title}
                    </Words>
                    {badge}
                </Row>
                {detail !== undefined && (
                    <Words size="caption" color="secondary" numberOfLines={3}>
                        {detail}
                    </Words>
                )}
                {children}
            </View>
            {status}
            {chevron && <Icon name="chevron-right" color={colors.faint} />}
        </>
    );
    return (
        <View style={[styles.row, checked && styles.checked]}>
            {press.onPress ? (
                <Tappable
                    {...press}
                    role={checked === undefined ? 'button' : 'checkbox'}
                    aria-checked={checked}
                    style={styles.body}
                >
                    {content}
                </Tappable>
            ) : (
                <View style={styles.body}>{content}</View>
            )}
            {actions}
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
    words: { flex: 1, minWidth: 0 },
    title: { flex: 1, lineHeight: 21 },
});
