import { useState, type ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';

import type { SchemaForm } from '../../../app/state/useSchemaForm';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { enterSubmits } from '../../auth/components/enterKey';

export const AUTHENTICATOR_CODE = {
    label: 'Authenticator code',
    hint: 'The six digits in your authenticator app',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
} as const;

const RECOVERY_CODE = {
    label: 'Recovery code',
    hint: 'Each one works once',
    autoCapitalize: 'none',
    autoComplete: 'off',
} as const;

interface CodeFieldProps<Typed extends FieldValues, Parsed> {
    form: SchemaForm<Typed, Parsed>;
    name: Path<Typed>;
    autoFocus?: boolean;
}

/** Takes either kind of code, each with the keypad that it needs. */
export function CodeField<Typed extends FieldValues, Parsed>(props: CodeFieldProps<Typed, Parsed>): ReactElement {
    const { form, ...field } = props;
    const [recovering, setRecovering] = useState(false);
    const kind = recovering ? RECOVERY_CODE : AUTHENTICATOR_CODE;

    function switchKind(): void {
        form.resetField(field.name);
        setRecovering(!recovering);
    }

    return (
        <>
            <FormText key={kind.label} {...enterSubmits(form)} {...field} {...kind} />
            <Button
                label={recovering ? 'Use my authenticator' : 'I have lost my authenticator'}
                kind="quiet"
                compact
                onPress={switchKind}
            />
        </>
    );
}
