import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/Button';
import { Menu, type MenuItem } from '../../../components/Sheet';
import { isFile, type Entry } from '../domain/entries';
import { EntryTable, type EntryTableProps } from './EntryTable';

interface EntryListProps extends Omit<EntryTableProps<Entry>, 'factsOf' | 'actions'> {
    menuFor: (entry: Entry) => MenuItem[];
}

/** Stored entries, each with its menu. Without `onOpen`, a press opens that menu. */
export function EntryList({ menuFor, onOpen, ...table }: EntryListProps): ReactElement {
    const [menuOf, showMenu] = useState<Entry | null>(null);
    const menu = menuOf ? menuFor(menuOf) : [];

    function menuButton(entry: Entry): ReactElement | null {
        if (menuFor(entry).length === 0) return null;
        return <IconButton label={`Actions for ${entry.name}`} icon="dots-vertical" onPress={() => showMenu(entry)} />;
    }

    return (
        <>
            <EntryTable
                {...table}
                factsOf={(entry) => ({ ...entry, isFolder: !isFile(entry) })}
                actions={menuButton}
                onOpen={onOpen ?? showMenu}
            />
            {menuOf && menu.length > 0 && <Menu title={menuOf.name} items={menu} onClose={() => showMenu(null)} />}
        </>
    );
}
