import { generatePassword } from '@stowgate/shared';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';

import { useAccount } from '../../../app/state/account';
import { useToasts } from '../../../app/state/toasts';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { FormText } from '../../../components/FormFields';
import { Row } from '../../../components/Row';
import { PasswordRules } from '../../auth/components/PasswordRules';

interface TemporaryPasswordProps<Typed extends { password: string }, Parsed> {
    control: Control<Typed, unknown, Parsed>;
    label: string;
    withHistory?: boolean;
    onSubmitEditing: () => void;
}

/** A password that an admin sets for someone else, typed or generated. */
export function TemporaryPassword<Typed extends { password: string }, Parsed>({
    withHistory,
    ...field
}: TemporaryPasswordProps<Typed, Parsed>): ReactElement {
    const { company } = useAccount();
    const toasts = useToasts();
    const name = 'password' as Path<Typed>;
    const { value: password, onChange } = useController({ control: field.control, name }).field;
    const [generated, setGenerated] = useState(false);
    const copy = useAction(async () =>
        (await setStringAsync(password))
            ? toasts.success('Password copied')
            : toasts.failure('The password could not be copied'),
    );

    function generate(): void {
        onChange(generatePassword(company, (count) => getRandomValues(new Uint8Array(count))));
        setGenerated(true);
    }

    return (
        <>
            <FormText
                {...field}
                name={name}
                secret={!generated}
                autoCapitalize="none"
                autoComplete="new-password"
                hint="Pass it on yourself. They must change it when they sign in."
            />
            <PasswordRules policy={company} password={password} withHistory={withHistory} />
            <Row wrap>
                <Button label="Generate" kind="secondary" icon="dice-multiple-outline" compact onPress={generate} />
                <Button
                    label="Copy"
                    kind="secondary"
                    icon="content-copy"
                    compact
                    disabled={!password}
                    onPress={copy.run}
                />
            </Row>
        </>
    );
}
