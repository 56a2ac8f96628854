import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, tones, type Tone } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';
import { Words } from './Words';

const ICONS: Partial<Record<Tone, IconName>> = {
    danger: 'alert-circle-outline',
    warning: 'alert-outline',
    success: 'check-circle-outline',
};

interface NoticeProps extends PropsWithChildren {
    /** Nothing is drawn without one. */
    message: string | null | undefined;
    tone?: Tone;
    icon?: IconName;
    style?: StyleProp<ViewStyle>;
}

export function Notice({ message, tone = 'brand', icon, style, children }: NoticeProps): ReactElement | null {
    const isOutcome = tone === 'danger' || tone === 'success';
    useAnnouncement(isOutcome ? message : null);
    if (!message) return null;
    const { ink, tint } = tones[tone];
    return (
        <Row
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live={isOutcome ? undefined : 'polite'}
            style={[styles.notice, { backgroundColor: tint, borderColor: `${ink}44` }, style]}
        >
            <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={20} color={ink} />
            <Words size="label" style={styles.message}>
                {message}
            </Words>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: {
        paddingHorizontal: 12,
        paddingVertical: space.sm,
        minHeight: 40,
        borderRadius: radius.md,
        borderWidth: 1,
    },
    message: { flexGrow: 1, flexShrink: 1 },
});
