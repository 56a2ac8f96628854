import type { FieldValues, Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { SchemaForm } from '../../../app/state/useSchemaForm';

type FieldBinding<Typed extends FieldValues, Parsed> = Pick<SchemaForm<Typed, Parsed>, 'control'> &
    Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export function enterMovesTo<Typed extends FieldValues, Parsed>(
    { control, setFocus }: SchemaForm<Typed, Parsed>,
    next: Path<Typed>,
): FieldBinding<Typed, Parsed> {
    return { control, enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(next) };
}

export function enterSubmits<Typed extends FieldValues, Parsed>({
    control,
    submit,
}: SchemaForm<Typed, Parsed>): FieldBinding<Typed, Parsed> {
    return { control, enterKeyHint: 'go', onSubmitEditing: submit };
}
