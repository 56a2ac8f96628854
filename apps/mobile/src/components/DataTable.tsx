import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../styles/tokens';
import { useIsWide } from '../styles/useIsWide';
import { DataList, type DataListProps } from './DataList';
import { ListRow, type ListRowProps } from './ListRow';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** In a narrower window the side bar leaves six columns too little room for their times and pills. */
const TABLE_FROM_PT = 1200;

export interface Column<Item> {
    title: string;
    /** Its share of the width. */
    flex: number;
    /** Text, or something that is not pressable, such as a pill. */
    cell: (item: Item) => ReactNode;
}

export interface DataTableProps<Item> extends Omit<DataListProps<Item>, 'renderRow' | 'header'> {
    columns: Column<Item>[];
    /** The same item as a row, for phones. */
    row: (item: Item) => Omit<ListRowProps, 'onPress' | 'actions'>;
    onOpen?: (item: Item) => void;
    actions?: (item: Item) => ReactNode;
}

/** A table on a wide screen, and rows on a phone. */
export function DataTable<Item extends { id: string }>(props: DataTableProps<Item>): ReactElement {
    const { columns, row, onOpen, actions, ...list } = props;
    const isWide = useIsWide(TABLE_FROM_PT);

    function phoneRow(item: Item): ReactElement {
        return <ListRow {...row(item)} onPress={onOpen && (() => onOpen(item))} actions={actions?.(item)} />;
    }

    function tableRow(item: Item): ReactElement {
        const cells = columns.map(({ title, flex, cell }) => <Cell key={title} flex={flex} content={cell(item)} />);
        return (
            <View testID="stowgate.table.row" style={styles.row}>
                {onOpen ? (
                    <Tappable onPress={() => onOpen(item)} style={styles.cells}>
                        {cells}
                    </Tappable>
                ) : (
                    <View style={styles.cells}>{cells}</View>
                )}
                {actions && <View style={styles.actions}>{actions(item)}</View>}
            </View>
        );
    }

    return (
        <View style={styles.table}>
            {isWide && (
                <View style={styles.head}>
                    <View style={[styles.cells, styles.headCells]}>
                        {columns.map(({ title, flex }) => (
                            <Words key={title} size="overline" color="secondary" numberOfLines={1} style={{ flex }}>
                                {title}
                            </Words>
                        ))}
                    </View>
                    {actions && <View style={styles.actions} />}
                </View>
            )}
            <DataList key={String(isWide)} {...list} renderRow={isWide ? tableRow : phoneRow} />
        </View>
    );
}

function Cell({ flex, content }: { flex: number; content: ReactNode }): ReactElement {
    return (
        <View style={[styles.cell, { flex }]}>
            {typeof content === 'string' ? (
                <Words size="label" numberOfLines={2}>
                    {content}
                </Words>
            ) : (
                content
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flexGrow: 1 },
    head: { flexDirection: 'row', borderRadius: radius.sm, backgroundColor: colors.card },
    headCells: { minHeight: 40 },
    row: { flexDirection: 'row', marginHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
    cells: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: 52,
        paddingHorizontal: space.md,
    },
    cell: { minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    actions: { width: 112, alignItems: 'flex-end', justifyContent: 'center' },
});
