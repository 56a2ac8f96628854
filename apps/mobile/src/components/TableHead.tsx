import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, TOUCH_TARGET_PT } from '../styles/tokens';
import { useWidthScale } from '../styles/useIsWide';
import { Checkbox } from './Checkbox';
import { Icon } from './Icon';
import { tableLayout, widthOf, type Column, type RowSelection } from './tableLayout';
import { Tappable } from './Tappable';
import { Words } from './Words';

const ARROWS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

interface TableHeadProps<Item> {
    columns: Column<Item>[];
    selection?: RowSelection<Item>;
    actionsWidth?: number;
}

export function TableHead<Item>({ columns, selection, actionsWidth }: TableHeadProps<Item>): ReactElement {
    return (
        <View role="row" aria-rowindex={1} style={[tableLayout.line, styles.head]}>
            {selection && (
                <View role="columnheader">
                    <Checkbox label="Select all" checked={selection.hasAll} onToggle={selection.toggleAll} />
                </View>
            )}
            <View style={[tableLayout.cells, selection && tableLayout.afterCheckbox]}>
                {columns.map((column) => (
                    <ColumnHead key={column.title} column={column} />
                ))}
            </View>
            {actionsWidth !== undefined && (
                <View role="columnheader" aria-label="Actions" style={{ width: actionsWidth }} />
            )}
        </View>
    );
}

function ColumnHead<Item>({ column }: { column: Column<Item> }): ReactElement {
    const { title, sort } = column;
    const width = widthOf(column, useWidthScale());
    const words = (
        <Words size="overline" color="secondary" numberOfLines={1}>
            {title}
        </Words>
    );
    return (
        <View role="columnheader" aria-label={title} aria-sort={sort?.direction} style={width}>
            {sort ? (
                <Tappable
                    aria-label={`Sort by ${title.toLowerCase()}`}
                    disabled={sort.disabled}
                    onPress={sort.onPress}
                    style={[tableLayout.cell, styles.sorter]}
                >
                    {words}
                    {sort.direction && <Icon name={ARROWS[sort.direction]} size={16} color={colors.brandBright} />}
                </Tappable>
            ) : (
                words
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    head: { minHeight: TOUCH_TARGET_PT, borderRadius: radius.sm, backgroundColor: colors.card },
    sorter: { minHeight: TOUCH_TARGET_PT },
});
