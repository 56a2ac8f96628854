import type { ListingOrder } from '@stowgate/client';
import { formatDateTime, formatSize } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DataTable, type DataTableProps } from '../../../components/DataTable';
import { fileKind, FOLDER_KIND } from '../../../components/fileKind';
import { IconTile, type IconName } from '../../../components/Icon';
import type { ListRowProps } from '../../../components/ListRow';
import type { Column } from '../../../components/tableLayout';
import { Words } from '../../../components/Words';
import { space, WIDE_FROM_PT, type Tone } from '../../../styles/tokens';

type SortField = ListingOrder['by'];

export interface EntryFacts {
    name: string;
    isFolder: boolean;
    sizeBytes: number;
    modifiedAt: Date;
    /** The last column, such as who uploaded it. */
    extra?: string;
    /** Takes the place of the icon that the name suggests. */
    icon?: IconName;
}

export interface EntryTableProps<Item> extends Omit<DataTableProps<Item>, 'columns' | 'row' | 'fromPt'> {
    factsOf: (item: Item) => EntryFacts;
    modifiedTitle?: string;
    /** Give it where the rows have an `extra`. */
    extraTitle?: string;
    sorting?: { by: SortField; descending: boolean; disabled: boolean; onSort: (by: SortField) => void };
}

/** Files and folders, whether stored or on a PC. */
export function EntryTable<Item extends { id: string }>(props: EntryTableProps<Item>): ReactElement {
    const { factsOf, modifiedTitle = 'Modified', extraTitle, sorting, ...table } = props;

    function sortBy(field: SortField): Column<Item>['sort'] {
        if (!sorting) return undefined;
        const { by, descending, disabled, onSort } = sorting;
        const direction = descending ? 'descending' : 'ascending';
        return { direction: by === field ? direction : undefined, disabled, onPress: () => onSort(field) };
    }

    const columns: Column<Item>[] = [
        { title: 'Name', flex: 3, sort: sortBy('name'), cell: (item) => nameCell(factsOf(item)) },
        { title: 'Size', minWidth: 72, sort: sortBy('size'), cell: (item) => quietCell(sizeOf(factsOf(item))) },
        {
            title: modifiedTitle,
            minWidth: 140,
            sort: sortBy('modified'),
            cell: (item) => quietCell(formatDateTime(factsOf(item).modifiedAt)),
        },
    ];
    if (extraTitle) {
        columns.push({ title: extraTitle, flex: 1, minWidth: 88, cell: (item) => quietCell(factsOf(item).extra) });
    }
    return <DataTable {...table} fromPt={WIDE_FROM_PT} columns={columns} row={(item) => phoneRow(factsOf(item))} />;
}

function sizeOf({ isFolder, sizeBytes }: EntryFacts): string | undefined {
    return isFolder ? undefined : formatSize(sizeBytes);
}

function lookOf({ name, isFolder, icon }: EntryFacts): { icon: IconName; tone: Tone } {
    const kind = isFolder ? FOLDER_KIND : fileKind(name);
    return { icon: icon ?? kind.icon, tone: kind.tone };
}

function phoneRow(facts: EntryFacts): ListRowProps {
    const detail = [sizeOf(facts), formatDateTime(facts.modifiedAt), facts.extra].filter(Boolean).join(' · ');
    return { ...lookOf(facts), title: facts.name, detail };
}

function nameCell(facts: EntryFacts): ReactElement {
    const { icon, tone } = lookOf(facts);
    return (
        <>
            <IconTile name={icon} tone={tone} size={32} />
            <Words size="label" bold numberOfLines={2} style={styles.name}>
                {facts.name}
            </Words>
        </>
    );
}

function quietCell(text = '—'): ReactElement {
    return (
        <Words size="label" color="secondary" numberOfLines={2}>
            {text}
        </Words>
    );
}

const styles = StyleSheet.create({
    name: { flex: 1, marginLeft: space.sm },
});
