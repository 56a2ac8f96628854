import { ROLE_LABELS, type Role, type User } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { DateField } from '../../../components/DateField';
import { FormSegmented, FormSelect, FormText } from '../../../components/FormFields';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { choicesOf } from '../domain/choices';
import { spaceOf } from '../domain/userWording';
import { useUserForm } from '../hooks/useUserForm';
import { FormPage } from './FormPage';
import { TemporaryPassword } from './TemporaryPassword';

const ROLE_MEANINGS: Record<Role, string> = {
    user: 'An employee, with a My Box and the shared folders granted to them or their group.',
    admin: "An employee who also runs the Console. Admins cannot open anyone else's My Box.",
    guest: 'Someone outside the company. They see only the shared folders granted to them by name, until their last day.',
};

export function UserForm({ user }: { user: User | null }): ReactElement {
    const { form, role, groupChoices, groupHint } = useUserForm(user);
    const { control } = form;
    const text = { control, autoComplete: 'off', onSubmitEditing: form.submit } as const;
    return (
        <FormPage
            icon="account-edit-outline"
            overline="Users"
            title={user ? 'Edit user' : 'New user'}
            form={form}
            submitLabel={user ? 'Save' : 'Create user'}
        >
            <Section title="Person">
                <FormText
                    {...text}
                    name="loginId"
                    label="User ID"
                    autoCapitalize="none"
                    hint="What they type to sign in"
                />
                <FormText {...text} name="name" label="Name" autoCapitalize="words" />
                <FormText {...text} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
                {!user && (
                    <TemporaryPassword control={control} label="Initial password" onSubmitEditing={form.submit} />
                )}
            </Section>
            <Section title="Role and rights">
                <FormSegmented control={control} name="role" label="Role" choices={choicesOf(ROLE_LABELS)} />
                <Notice tone="danger" message={form.formState.errors.role?.message} />
                <Words size="label" color="secondary">
                    {ROLE_MEANINGS[role]}
                </Words>
                {role === 'guest' ? (
                    <Controller
                        control={control}
                        name="accessEndsAt"
                        render={({ field: { value, onChange }, fieldState: { error } }) => (
                            <DateField label="Last day of access" {...{ value, onChange }} error={error?.message} />
                        )}
                    />
                ) : (
                    <FormSelect
                        control={control}
                        name="groupId"
                        label="Group"
                        choices={groupChoices}
                        hint={groupHint}
                    />
                )}
                <FormText
                    {...text}
                    name="quotaBytes"
                    label="Quota (GB)"
                    inputMode="decimal"
                    hint={
                        user
                            ? `${spaceOf(user)} used. A lower quota deletes nothing.`
                            : 'Counts all that they upload, to shared folders too'
                    }
                />
            </Section>
        </FormPage>
    );
}
