import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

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
                type[size],
                { color: colors[color] },
                bold && { fontWeight: '700' },
                centered && { textAlign: 'center' },
                style,
            ]}
        />
    );
}
