import { useState, type ReactElement } from 'react';

import { useLiveDocument } from '../../../app/state/liveData';
import { Chip } from '../../../components/Chip';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { useUserList } from '../../console/hooks/userLists';

const EVERYONE = 'All users';

interface UserFilterProps {
    userId: string | undefined;
    onChange: (userId: string | undefined) => void;
}

export function UserFilter(props: UserFilterProps): ReactElement {
    const [open, setOpen] = useState(false);
    const chosen = useLiveDocument('users', props.userId).document;
    const value = props.userId ? (chosen?.name ?? 'One user') : EVERYONE;
    return (
        <>
            <Chip label="User" value={value} isSet={props.userId !== undefined} onPress={() => setOpen(true)} />
            {open && <UserChoices {...props} onClose={() => setOpen(false)} />}
        </>
    );
}

/** Apart from the chip, so that the staff list is read only when someone opens it. */
function UserChoices({ userId, ...sheet }: UserFilterProps & { onClose: () => void }): ReactElement {
    const [search, onSearch] = useState('');
    const { rows, error, retry, loadMore } = useUserList(search);
    const users = (rows ?? []).map(({ id, name, loginId }) => ({ value: id, label: name, detail: loginId }));
    return (
        <ChoiceSheet
            {...sheet}
            label="User"
            value={userId}
            choices={search.trim() ? users : [{ value: undefined, label: EVERYONE }, ...users]}
            finder={{ onSearch, hasMore: loadMore !== undefined, awaited: rows ? undefined : { error, retry } }}
        />
    );
}
