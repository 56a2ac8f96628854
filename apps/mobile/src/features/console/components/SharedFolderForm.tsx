import type { Folder } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { FormText } from '../../../components/FormFields';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useSharedFolderForm } from '../hooks/useSharedFolderForm';
import { FormPage } from './FormPage';
import { MemberList } from './MemberList';

export function SharedFolderForm({ folder }: { folder: Folder | null }): ReactElement {
    const { form, membership, removal, openAccess } = useSharedFolderForm(folder);
    return (
        <FormPage
            icon="folder-account-outline"
            overline="Shared Folders"
            title={folder?.name ?? 'New shared folder'}
            submitLabel={folder ? 'Save' : 'Create shared folder'}
            {...{ form, removal }}
        >
            <Section>
                <FormText control={form.control} name="name" label="Name" autoComplete="off" />
            </Section>
            <MemberList {...membership} />
            {folder && (
                <Section flush>
                    <ListRow
                        icon="account-key-outline"
                        title="Who can reach it"
                        detail="Every person, by name or through a group"
                        chevron
                        onPress={openAccess}
                    />
                </Section>
            )}
        </FormPage>
    );
}
