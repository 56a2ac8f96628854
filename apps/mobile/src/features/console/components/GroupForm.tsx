import { RIGHT_LABELS, type Group } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { FormText, FormToggle } from '../../../components/FormFields';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useGroupForm } from '../hooks/useGroupForm';
import { FormPage } from './FormPage';

export function GroupForm({ group }: { group: Group | null }): ReactElement {
    const { form, members, grants, removal, openMembers, openFolder } = useGroupForm(group);
    const { control } = form;
    return (
        <FormPage
            icon="account-group-outline"
            overline="Groups"
            title={group?.name ?? 'New group'}
            submitLabel={group ? 'Save' : 'Create group'}
            {...{ form, removal }}
        >
            <Section>
                <FormText control={control} name="name" label="Name" autoComplete="off" onSubmitEditing={form.submit} />
                <FormToggle
                    control={control}
                    name="canCreateLink"
                    label="Link creation"
                    detail="Members can send files to anyone by link"
                />
                <FormToggle
                    control={control}
                    name="canCreateFolder"
                    label="Folder creation"
                    detail="Members can make folders in shared folders where they may upload. Folders in My Box are always allowed."
                />
            </Section>
            {group && (
                <Section flush>
                    <ListRow
                        icon="account-multiple-outline"
                        title="Members"
                        detail={members}
                        chevron
                        onPress={openMembers}
                    />
                    {grants.map(({ folderId, folderName, right }) => (
                        <ListRow
                            key={folderId}
                            icon="folder-account-outline"
                            tone="accent"
                            title={folderName}
                            detail={`Shared folder · ${RIGHT_LABELS[right]}`}
                            chevron
                            onPress={() => openFolder(folderId)}
                        />
                    ))}
                </Section>
            )}
        </FormPage>
    );
}
