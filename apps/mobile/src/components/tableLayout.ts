import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { space } from '../styles/tokens';

export interface Column<Item> {
    title: string;
    /** Its share of the width. Without it, it is `minWidth` wide. */
    flex?: number;
    minWidth?: number;
    /** Text, or something that is not pressable, such as a pill. */
    cell: (item: Item) => ReactNode;
    sort?: { direction: 'ascending' | 'descending' | undefined; disabled: boolean; onPress: () => void };
}

export interface RowSelection<Item> {
    /** A table always shows its checkboxes. A phone shows them while `active`, which a long press begins. */
    active: boolean;
    hasAll: boolean;
    has: (item: Item) => boolean;
    toggle: (item: Item) => void;
    toggleAll: () => void;
}

export function widthOf<Item>({ flex, minWidth = 0 }: Column<Item>, scale: number): ViewStyle {
    return flex ? { flex, minWidth: minWidth * scale } : { width: minWidth * scale };
}

/** Shared by the rows and their head, so that they line up. */
export const tableLayout = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
    afterCheckbox: { paddingLeft: space.sm },
    cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
