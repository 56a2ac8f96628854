import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { colors, radius, space, TOUCH_TARGET_PT } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { entryTable } from './entryTable';

const COLUMNS = ['name', 'size', 'modified'] as const;
type Column = (typeof COLUMNS)[number];

export interface EntryColumnsProps {
    modifiedTitle?: string;
    /** Give it where the rows have an `extra`. */
    extraTitle?: string;
    sorting?: { by: Column; descending: boolean; disabled: boolean; onSort: (by: Column) => void };
    selection?: CheckboxProps;
}

/** The head of a table of `EntryRow`s. A phone has no columns, so there it draws nothing. */
export function EntryColumns(props: EntryColumnsProps): ReactElement | null {
    const { modifiedTitle = 'Modified', extraTitle, sorting, selection } = props;
    if (!useIsWide()) return null;
    const titles = { name: 'Name', size: 'Size', modified: modifiedTitle };

    function head(column: Column): ReactElement {
        const style = [entryTable[column], styles.column];
        if (!sorting) {
            return (
                <View key={column} style={style}>
                    <Title text={titles[column]} />
                </View>
            );
        }
        const label = `Sort by ${titles[column].toLowerCase()}`;
        return (
            <Tappable
                key={column}
                aria-label={label}
                disabled={sorting.disabled}
                onPress={() => sorting.onSort(column)}
                style={style}
            >
                <Title text={titles[column]} />
                {sorting.by === column && (
                    <Icon name={sorting.descending ? 'arrow-down' : 'arrow-up'} size={16} color={colors.brandBright} />
                )}
            </Tappable>
        );
    }

    return (
        <View style={[entryTable.line, styles.head]}>
            {selection && <Checkbox label="Select all" {...selection} />}
            <View style={entryTable.cells}>
                {COLUMNS.map(head)}
                {extraTitle !== undefined && (
                    <View style={entryTable.extra}>
                        <Title text={extraTitle} />
                    </View>
                )}
            </View>
            <View style={entryTable.actions} />
        </View>
    );
}

function Title({ text }: { text: string }): ReactElement {
    return (
        <Words size="overline" color="secondary" numberOfLines={1}>
            {text}
        </Words>
    );
}

const styles = StyleSheet.create({
    // Takes back the page's gap, so that the rows begin right under it.
    head: { marginBottom: -space.sm, borderRadius: radius.sm, backgroundColor: colors.card },
    column: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET_PT },
});
