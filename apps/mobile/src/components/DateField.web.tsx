import { useId, useState, type CSSProperties, type ReactElement } from 'react';

import { scaledText } from '../styles/textScale';
import { colors, space, type } from '../styles/tokens';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    const noteId = useId();
    return (
        <FieldFrame {...frame} focused={focused} noteId={noteId}>
            <input
                type="date"
                aria-label={frame.label}
                aria-invalid={frame.error !== undefined}
                aria-describedby={(frame.error ?? frame.hint) && noteId}
                max="9999-12-31"
                value={value}
                onChange={(event) => onChange(event.target.value)}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                style={inputStyle}
            />
        </FieldFrame>
    );
}

const inputStyle: CSSProperties = {
    flex: 1,
    minWidth: 0,
    height: 50,
    padding: `0 ${space.md}px`,
    border: 0,
    outline: 0,
    background: 'none',
    color: colors.text,
    colorScheme: 'dark',
    font: `${scaledText(type.body).fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
