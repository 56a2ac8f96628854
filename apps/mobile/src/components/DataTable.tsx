import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_PT } from '../styles/tokens';
import { useIsWide, useWidthScale } from '../styles/useIsWide';
import { DataList, type DataListProps } from './DataList';
import { ListRow, type ListRowProps } from './ListRow';
import { TableHead } from './TableHead';
import type { Column, RowSelection } from './tableLayout';
import { TableRow } from './TableRow';

/** In a narrower window the side bar leaves six columns too little room for their times and pills. */
const TABLE_FROM_PT = 1200;
const UNKNOWN_ROW_COUNT = -1;

export interface DataTableProps<Item> extends Pick<DataListProps<Item>, 'source' | 'empty'> {
    columns: Column<Item>[];
    /** The same item as a row, for phones. */
    row: (item: Item) => Omit<ListRowProps, 'onPress' | 'actions'>;
    fromPt?: number;
    selection?: RowSelection<Item>;
    onOpen?: (item: Item) => void;
    canOpen?: (item: Item) => boolean;
    actions?: (item: Item) => ReactNode;
    /** Give it where they are more than one icon button. */
    actionsPt?: number;
}

/** A table on a wide screen, and rows on a phone. */
export function DataTable<Item extends { id: string }>(props: DataTableProps<Item>): ReactElement {
    const { source, empty, columns, row, selection, onOpen, canOpen = () => true, actions } = props;
    const isWide = useIsWide(props.fromPt ?? TABLE_FROM_PT);
    const rowCount = source.rows?.length ?? 0;
    const isTable = isWide && rowCount > 0;
    const scale = useWidthScale();
    const actionsWidth = actions && (props.actionsPt ?? TOUCH_TARGET_PT) * scale;
    const opener = (item: Item): (() => void) | undefined => (onOpen && canOpen(item) ? () => onOpen(item) : undefined);
    // In a new order the list starts again from its top.
    const arrangement = [isWide, ...columns.map(({ sort }) => sort?.direction)].join();

    function phoneRow(item: Item): ReactElement {
        const toggle = selection && (() => selection.toggle(item));
        if (selection?.active) return <ListRow {...row(item)} checked={selection.has(item)} onPress={toggle} />;
        return <ListRow {...row(item)} actions={actions?.(item)} onPress={opener(item)} onLongPress={toggle} />;
    }

    function tableRow(item: Item, index: number): ReactElement {
        const { title, detail } = row(item);
        const checkbox = selection && {
            label: `Select ${title}`,
            checked: selection.has(item),
            onToggle: () => selection.toggle(item),
        };
        const layout = { item, index, columns, checkbox, actionsWidth, summary: `${title}. ${detail ?? ''}` };
        return <TableRow {...layout} actions={actions?.(item)} onPress={opener(item)} />;
    }

    // Only the rows in view are drawn, so a screen reader cannot count them for itself.
    const asTable = { role: 'table', 'aria-rowcount': source.loadMore ? UNKNOWN_ROW_COUNT : rowCount + 1 } as const;
    return (
        <View {...(isTable && asTable)} style={styles.table}>
            {isTable && <TableHead columns={columns} selection={selection} actionsWidth={actionsWidth} />}
            <DataList
                key={arrangement}
                role={isTable ? 'rowgroup' : undefined}
                source={source}
                empty={empty}
                renderRow={isWide ? tableRow : phoneRow}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flexGrow: 1 },
});
