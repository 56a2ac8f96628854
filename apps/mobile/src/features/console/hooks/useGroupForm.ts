import { countOf, groupFormSchema, type CallInput, type FolderAccess, type Group } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import type { SchemaForm } from '../../../app/state/useSchemaForm';
import type { Removal } from '../domain/removal';
import { useCompanyRows } from './companyLists';
import { useAnswerOnReturn } from './useAnswerOnReturn';
import { useEditor } from './useEditor';
import { useLiveForm } from './useLiveForm';

const NEW_GROUP = { name: '', canCreateLink: true, canCreateFolder: true };

interface GroupFormModel {
    form: SchemaForm<CallInput<'saveGroup'>>;
    members: string | undefined;
    grants: FolderAccess[];
    removal: Removal | null;
    openMembers: () => void;
    openFolder: (folderId: string) => void;
}

export function useGroupForm(group: Group | null): GroupFormModel {
    const navigation = useAppNavigation();
    const { id: groupId, finishWith } = useEditor(group);
    const { name, canCreateLink, canCreateFolder } = group ?? NEW_GROUP;
    const memberCount = useAnswerOnReturn('countGroupMembers', group && {}).answer?.byGroupId[groupId];
    const members = memberCount === undefined ? undefined : countOf(memberCount, 'member');
    const grants = useCompanyRows('folderAccess', [['principalId', '==', groupId]]).rows ?? [];
    const folderNames = grants.map(({ folderName }) => folderName).join(', ');
    return {
        form: useLiveForm(groupFormSchema, { groupId, name, canCreateLink, canCreateFolder }, (values) =>
            finishWith('saveGroup', values, 'Group saved'),
        ),
        members,
        grants,
        removal: group && {
            label: 'Remove group',
            subject: name,
            consequence: folderNames
                ? `It leaves the member list of ${folderNames}. No file is lost.`
                : 'It is a member of no shared folder, so nothing else changes.',
            obstacle: memberCount
                ? `Only an empty group can be removed. Move its ${members} to another group first.`
                : undefined,
            remove: () => finishWith('removeGroup', { groupId }, 'Group removed'),
        },
        openMembers: () => navigation.push('Users', { groupId }),
        openFolder: (folderId) => navigation.navigate('EditSharedFolder', { folderId }),
    };
}
