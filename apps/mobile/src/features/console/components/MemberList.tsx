import { RIGHT_LABELS } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { Select } from '../../../components/Select';
import { useIsWide } from '../../../styles/useIsWide';
import { choicesOf } from '../domain/choices';
import { matchingPrincipals, type Principal } from '../domain/members';
import type { Membership } from '../hooks/useSharedFolderForm';
import { MemberPicker } from './MemberPicker';
import { ShortList } from './ShortList';

const SEARCH_FROM_MEMBERS = 10;
const RIGHT_CHOICES = choicesOf(RIGHT_LABELS, {
    view: 'Sees names, but cannot open or download',
    download: 'Also previews and downloads',
    upload: 'Also uploads, renames, moves and deletes',
});

export function MemberList(membership: Membership): ReactElement {
    const { principals, rights, setRight } = membership;
    const isWide = useIsWide();
    const [search, setSearch] = useState('');
    const [picking, setPicking] = useState(false);
    const members = principals.rows?.filter(({ id }) => rights.has(id));

    function memberRow(member: Principal): ReactElement {
        const { id, name, detail, icon, tone } = member;
        const actions = (
            <>
                <Select
                    chip
                    label={`Right of ${name}`}
                    choices={RIGHT_CHOICES}
                    value={rights.get(id) ?? null}
                    onChange={(right) => setRight([member], right)}
                />
                <IconButton label={`Remove ${name}`} icon="close" onPress={() => setRight([member], null)} />
            </>
        );
        return <ListRow title={name} icon={isWide ? icon : undefined} {...{ detail, tone, actions }} />;
    }

    return (
        <Section title="Members" flush>
            {(rights.size >= SEARCH_FROM_MEMBERS || search !== '') && (
                <SearchField label="Search members" value={search} onChange={setSearch} />
            )}
            <ShortList
                source={{ ...principals, rows: members ? matchingPrincipals(members, search) : null }}
                empty={
                    search ? 'No member matches' : 'Only members can open this folder, and that goes for admins too.'
                }
                renderRow={memberRow}
            />
            {members && (
                <Button label="Add members" kind="quiet" icon="plus" compact onPress={() => setPicking(true)} />
            )}
            {picking && <MemberPicker {...membership} onClose={() => setPicking(false)} />}
        </Section>
    );
}
