import { useId, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../styles/tokens';
import { useWidthScale } from '../styles/useIsWide';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { tableLayout, widthOf, type Column } from './tableLayout';
import { Tappable } from './Tappable';
import { Words } from './Words';

const ROW_PT = 52;
/** Rows are counted from 1, and the head is the first. */
const FIRST_ROW_NUMBER = 2;

interface TableRowProps<Item> {
    item: Item;
    index: number;
    columns: Column<Item>[];
    /** What a tablet reads out after the first cell. A browser reads the cells. */
    summary: string;
    checkbox?: CheckboxProps;
    actions?: ReactNode;
    actionsWidth?: number;
    onPress?: () => void;
}

/** A pointer may press it anywhere. A button can hold no cells, so the keyboard and screen readers get one in the first. */
export function TableRow<Item>(props: TableRowProps<Item>): ReactElement {
    const { item, index, columns, summary, checkbox, actions, actionsWidth, onPress } = props;
    const cellsId = useId();
    const scale = useWidthScale();

    function cell(column: Column<Item>, position: number): ReactElement {
        const content = <CellContent content={column.cell(item)} />;
        return (
            <View key={column.title} role="cell" style={[tableLayout.cell, widthOf(column, scale)]}>
                {onPress && position === 0 ? (
                    <Tappable
                        aria-describedby={cellsId}
                        accessibilityHint={summary}
                        onPress={onPress}
                        style={[tableLayout.cell, styles.opener]}
                    >
                        {content}
                    </Tappable>
                ) : (
                    content
                )}
            </View>
        );
    }

    const row = {
        role: 'row' as const,
        'aria-rowindex': index + FIRST_ROW_NUMBER,
        testID: 'stowgate.table.row',
        style: [tableLayout.line, styles.row, checkbox?.checked && styles.checked],
    };
    const cells = (
        <>
            {checkbox && (
                <ControlCell>
                    <Checkbox {...checkbox} />
                </ControlCell>
            )}
            <View id={cellsId} style={[tableLayout.cells, checkbox && tableLayout.afterCheckbox, styles.cells]}>
                {columns.map(cell)}
            </View>
            {actionsWidth !== undefined && <ControlCell width={actionsWidth}>{actions}</ControlCell>}
        </>
    );
    return onPress ? (
        <Tappable {...row} accessible={false} tabIndex={-1} onPress={onPress}>
            {cells}
        </Tappable>
    ) : (
        <View {...row}>{cells}</View>
    );
}

/** Takes the presses that narrowly miss its control, or meet a disabled one, so that they do not open the row. */
function ControlCell({ width, children }: PropsWithChildren<{ width?: number }>): ReactElement {
    return (
        <Pressable role="cell" accessible={false} tabIndex={-1} style={[styles.control, { width }]}>
            {children}
        </Pressable>
    );
}

function CellContent({ content }: { content: ReactNode }): ReactNode {
    if (typeof content !== 'string') return content;
    return (
        <Words size="label" numberOfLines={2}>
            {content}
        </Words>
    );
}

const styles = StyleSheet.create({
    row: { marginHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
    checked: { backgroundColor: colors.raised },
    cells: { minHeight: ROW_PT },
    // The row shows the hover.
    opener: { flex: 1, minHeight: ROW_PT, borderRadius: radius.sm, backgroundColor: 'transparent' },
    control: { alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center', cursor: 'auto' },
});
