import type { Role, User } from '@stowgate/shared';
import { useWatch } from 'react-hook-form';

import type { SchemaForm } from '../../../app/state/useSchemaForm';
import type { Choice } from '../../../components/Segmented';
import {
    newUserFormSchema,
    touchedProfile,
    userEditFormSchema,
    userFieldsOf,
    type UserFields,
    type UserValues,
} from '../domain/userForm';
import { permissionsOf } from '../domain/userWording';
import { useGroups } from './companyLists';
import { useEditor } from './useEditor';
import { useLiveForm } from './useLiveForm';

interface UserFormModel {
    form: SchemaForm<UserFields, UserValues>;
    role: Role;
    groupChoices: Choice<string | null>[];
    groupHint: string | undefined;
}

export function useUserForm(user: User | null): UserFormModel {
    const { id: userId, finishWith } = useEditor(user);
    const groups = useGroups().rows ?? [];
    const stored = userFieldsOf(user);
    const form = useLiveForm(user ? userEditFormSchema : newUserFormSchema, stored, (values) =>
        user
            ? finishWith('updateUser', { userId, ...touchedProfile(stored, values) }, 'User saved')
            : finishWith('createUser', { userId, ...values }, 'User created'),
    );
    const [role, groupId] = useWatch({ control: form.control, name: ['role', 'groupId'] });

    const groupChoices = [undefined, ...groups].map((group) => ({
        value: group?.id ?? null,
        label: group?.name ?? 'No group',
        detail: permissionsOf(group),
    }));
    return { form, role, groupChoices, groupHint: groupChoices.find(({ value }) => value === groupId)?.detail };
}
