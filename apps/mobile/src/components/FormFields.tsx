import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form';

import { Segmented, type ChooserProps } from './Segmented';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

type Bound<Typed extends FieldValues, Name extends Path<Typed>, Parsed, Props> = Omit<Props, 'value' | 'onChange'> & {
    control: Control<Typed, unknown, Parsed>;
    name: Name;
};

export function FormText<Typed extends FieldValues, Name extends Path<Typed>, Parsed>({
    control,
    name,
    ...props
}: Bound<Typed, Name, Parsed, TextFieldProps>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onBlur, onChange } = field;
    return (
        <TextField {...props} {...{ ref, value, onBlur }} onChangeText={onChange} error={fieldState.error?.message} />
    );
}

export function FormToggle<Typed extends FieldValues, Name extends Path<Typed>, Parsed>({
    control,
    name,
    ...props
}: Bound<Typed, Name, Parsed, ToggleProps>): ReactElement {
    const { value, onChange } = useController({ control, name }).field;
    return <Toggle {...props} {...{ value, onChange }} />;
}

export function FormSelect<Typed extends FieldValues, Name extends Path<Typed>, Parsed>({
    control,
    name,
    ...props
}: Bound<Typed, Name, Parsed, SelectProps<PathValue<Typed, Name>>>): ReactElement {
    const { field, fieldState } = useController({ control, name });
    const { value, onChange } = field;
    return <Select {...props} {...{ value, onChange }} error={fieldState.error?.message} />;
}

export function FormSegmented<Typed extends FieldValues, Name extends Path<Typed>, Parsed>({
    control,
    name,
    ...props
}: Bound<Typed, Name, Parsed, ChooserProps<PathValue<Typed, Name>>>): ReactElement {
    const { value, onChange } = useController({ control, name }).field;
    return <Segmented {...props} {...{ value, onChange }} />;
}
