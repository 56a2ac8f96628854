import { useState, type ReactElement } from 'react';

import { IconButton } from '../../../components/Button';
import { DataList, type RowSource } from '../../../components/DataList';
import { Menu, type MenuItem } from '../../../components/Sheet';
import { useIsWide } from '../../../styles/useIsWide';
import { isFile, type Entry } from '../domain/entries';
import type { Selection } from '../hooks/useSelection';
import { EntryColumns, type EntryColumnsProps } from './EntryColumns';
import { EntryRow } from './EntryRow';

interface EntryListProps extends Omit<EntryColumnsProps, 'selection'> {
    source: RowSource<Entry>;
    empty: ReactElement;
    selection?: Selection;
    menuFor: (entry: Entry) => MenuItem[];
    /** Without it, a press opens the entry's menu. */
    onOpen?: (entry: Entry) => void;
}

export function EntryList({ source, empty, selection, menuFor, onOpen, ...columns }: EntryListProps): ReactElement {
    const isWide = useIsWide();
    const [menuOf, showMenu] = useState<Entry | null>(null);
    const menu = menuOf ? menuFor(menuOf) : [];
    // In a new order the list starts again from its top.
    const arrangement = [isWide, columns.sorting?.by, columns.sorting?.descending].join();

    function row(entry: Entry): ReactElement {
        const { name, sizeBytes, modifiedAt, extra } = entry;
        return (
            <EntryRow
                {...{ name, sizeBytes, modifiedAt, extra }}
                isFolder={!isFile(entry)}
                onPress={() => (onOpen ?? showMenu)(entry)}
                selection={
                    selection && {
                        active: selection.active,
                        checked: selection.has(entry),
                        onToggle: () => selection.toggle(entry),
                    }
                }
                actions={
                    menuFor(entry).length > 0 && (
                        <IconButton
                            label={`Actions for ${name}`}
                            icon="dots-vertical"
                            onPress={() => showMenu(entry)}
                        />
                    )
                }
            />
        );
    }

    return (
        <>
            {Boolean(source.rows?.length) && (
                <EntryColumns
                    {...columns}
                    selection={selection && { checked: selection.hasAll, onToggle: selection.toggleAll }}
                />
            )}
            <DataList key={arrangement} source={source} renderRow={row} empty={empty} />
            {menuOf && menu.length > 0 && <Menu title={menuOf.name} items={menu} onClose={() => showMenu(null)} />}
        </>
    );
}
