import { useState, type CSSProperties, type ReactElement } from 'react';

import { colors, space, type } from '../styles/tokens';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';

export function DateField({ value, onChange, ...frame }: DateFieldProps): ReactElement {
    const [focused, setFocused] = useState(false);
    return (
        <FieldFrame {...frame} focused={focused}>
            <input
                type="date"
                aria-label={frame.label}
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
    font: `${type.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
