import { useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { scaledText } from '../styles/textScale';
import { colors, space, type } from '../styles/tokens';
import { IconButton } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
    /** A password: hidden, with an eye to show it. */
    secret?: boolean;
    ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, secret, onBlur, ...input }: TextFieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const noteId = useId();
    return (
        <FieldFrame {...{ label, error, hint, focused, noteId }}>
            <TextInput
                aria-label={label}
                aria-invalid={error !== undefined}
                aria-describedby={(error ?? hint) && noteId}
                accessibilityHint={error ?? hint}
                autoCorrect={false}
                autoCapitalize={secret ? 'none' : undefined}
                secureTextEntry={secret && !revealed}
                placeholderTextColor={colors.faint}
                keyboardAppearance="dark"
                {...input}
                onFocus={() => setFocused(true)}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.input, input.multiline && styles.tall]}
            />
            {secret && (
                <IconButton
                    label={revealed ? 'Hide what I typed' : 'Show what I typed'}
                    icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                    onPress={() => setRevealed(!revealed)}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 50,
        paddingHorizontal: space.md,
        ...scaledText({ fontSize: type.body.fontSize }),
        color: colors.text,
        // The frame shows the focus.
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    tall: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
});
