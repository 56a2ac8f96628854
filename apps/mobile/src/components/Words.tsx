import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { scaledText } from '../styles/textScale';
import { colors, type } from '../styles/tokens';

interface WordsProps extends TextProps {
    size?: keyof typeof type;
    color?: keyof typeof colors;
    bold?: boolean;
    centered?: boolean;
}

export function Words({ size = 'body', color = 'text', bold, centered, style, ...props }: WordsProps): ReactElement {
    return (
        <Text
            {...props}
            style={[
                styles.words,
                scaledText(type[size], props.maxFontSizeMultiplier),
                { color: colors[color] },
                bold && { fontWeight: '700' },
                centered && { textAlign: 'center' },
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    // In a browser a long word would otherwise push its neighbours out of their row.
    words: { minWidth: 0 },
});
