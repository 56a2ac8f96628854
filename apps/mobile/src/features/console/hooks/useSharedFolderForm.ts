import type { QuerySpec } from '@stowgate/client';
import { countOf, folderMemberSchema, sharedFolderFormSchema, type Folder, type Right } from '@stowgate/shared';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { useLiveQuery } from '../../../app/state/liveData';
import type { LiveRows } from '../../../app/state/liveRows';
import { useClient } from '../../../app/state/services';
import type { SchemaForm } from '../../../app/state/useSchemaForm';
import { changesGiving, idsOf, membersAfter, principalsOf, type Principal } from '../domain/members';
import type { Removal } from '../domain/removal';
import { combined, useGroups } from './companyLists';
import { useEditor } from './useEditor';
import { useLiveForm } from './useLiveForm';
import { useUsersAmong } from './userLists';

const formSchema = sharedFolderFormSchema
    .pick({ name: true })
    .extend({ changes: z.record(z.string(), folderMemberSchema.nullable()) });

export interface Membership {
    /** Every group, and the users who are members. */
    principals: LiveRows<Principal>;
    rights: Map<string, Right>;
    /** Null removes them. */
    setRight: (whom: Principal[], right: Right | null) => void;
}

interface SharedFolderFormModel {
    form: SchemaForm<z.output<typeof formSchema>>;
    membership: Membership;
    removal: Removal | null;
    openAccess: () => void;
}

export function useSharedFolderForm(folder: Folder | null): SharedFolderFormModel {
    const navigation = useAppNavigation();
    const client = useClient();
    const { id: folderId, finishWith } = useEditor(folder);
    const groups = useGroups();
    const grantsQuery: QuerySpec<'folderAccess'> = {
        collection: 'folderAccess',
        where: [
            ['companyId', '==', useAccount().company.id],
            ['folderId', '==', folderId],
        ],
    };
    const grants = useLiveQuery(grantsQuery);

    const form = useLiveForm(formSchema, { name: folder?.name ?? '', changes: {} }, async ({ name, changes }) => {
        // The whole list is sent, so it must be the server's and not one from the cache.
        const members = membersAfter(await client.readQuery(grantsQuery), changes);
        await finishWith('saveSharedFolder', { folderId, name, members }, 'Shared folder saved');
    });
    const { value: changes, onChange } = useController({ control: form.control, name: 'changes' }).field;
    const members = membersAfter(grants.rows ?? [], changes);
    const users = useUsersAmong(folderId, 'id', grants.rows ? idsOf('user', members) : undefined);
    const principals = useMemo(
        () => groups.rows && users.rows && principalsOf(groups.rows, users.rows),
        [groups.rows, users.rows],
    );

    return {
        form,
        membership: {
            principals: combined([users, groups, grants], grants.rows && principals),
            rights: new Map(members.map((member) => [member.principalId, member.right])),
            setRight: (whom, right) => onChange({ ...changes, ...changesGiving(whom, right) }),
        },
        removal: folder && {
            label: 'Remove shared folder',
            subject: folder.name,
            consequence: `It disappears for its ${countOf(grants.rows?.length ?? 0, 'member')}. Only an empty folder with an empty Trash can be removed, so no file is lost.`,
            remove: () => finishWith('removeSharedFolder', { folderId }, 'Shared folder removed'),
        },
        openAccess: () => navigation.navigate('FolderAccess', { folderId }),
    };
}
