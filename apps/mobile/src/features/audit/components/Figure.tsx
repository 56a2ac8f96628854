import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { useTextScale } from '../../../styles/textScale';
import { colors, radius, space, tones, type Tone } from '../../../styles/tokens';

const MIN_WIDTH_PT = 140;

interface FigureProps {
    label: string;
    count: number;
    icon: IconName;
    tone: Tone;
    onPress: () => void;
}

export function Figure({ label, count, icon, tone, onPress }: FigureProps): ReactElement {
    const figure = count.toLocaleString('en');
    const flexBasis = MIN_WIDTH_PT * useTextScale();
    return (
        <Tappable aria-label={`${label}: ${figure}`} onPress={onPress} style={[styles.card, { flexBasis }]}>
            <Row>
                <Icon name={icon} size={18} color={tones[tone].ink} />
                <Words size="label" color="secondary">
                    {label}
                </Words>
            </Row>
            <Words size="title">{figure}</Words>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        flexShrink: 1,
        gap: space.xs,
        padding: space.md,
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
});
