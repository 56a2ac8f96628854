import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { scaledText } from '../styles/textScale';
import { colors, radius, TOUCH_TARGET_PT, type } from '../styles/tokens';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (text: string) => void;
    autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    return (
        <Row style={[styles.box, focused && styles.focused]}>
            <Icon name="magnify" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.faint}
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus={autoFocus}
                enterKeyHint="search"
                keyboardAppearance="dark"
                value={value}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={styles.input}
            />
            {value !== '' && <IconButton label="Clear" icon="close" onPress={() => onChange('')} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    box: {
        paddingLeft: 12,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.brand },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_PT,
        ...scaledText({ fontSize: type.body.fontSize }),
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
