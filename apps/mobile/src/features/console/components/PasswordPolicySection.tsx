import { POLICY_LABELS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { usePasswordPolicyForm } from '../hooks/usePasswordPolicyForm';
import { ConsoleButton } from './ConsoleButton';

const RULES = [
    ['pwMinLen', 'From 8 to 64 characters. It applies whenever a password is next set.'],
    ['pwClasses', 'From 1 to 4 of: lower case, upper case, digits, symbols'],
    ['pwExpiryDays', 'An older password must be changed at sign-in. 0 means never.'],
    ['pwHistory', 'How many recent passwords cannot be used again, from 0 to 10'],
] as const;

export function PasswordPolicySection(): ReactElement {
    const { control, submit, busy, failure, unsaved } = usePasswordPolicyForm();
    return (
        <Section title="Password policy">
            {RULES.map(([name, hint]) => (
                <FormText
                    key={name}
                    {...{ control, name, hint }}
                    label={POLICY_LABELS[name]}
                    inputMode="numeric"
                    onSubmitEditing={submit}
                />
            ))}
            <Notice tone="danger" message={failure} />
            <ConsoleButton label="Save password policy" busy={busy} disabled={!unsaved} onPress={submit} />
            <DiscardGuard unsaved={unsaved} />
        </Section>
    );
}
