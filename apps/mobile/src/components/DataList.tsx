import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, type Role } from 'react-native';

import { FLOATING_CLEARANCE_PT, space } from '../styles/tokens';
import { Awaiting } from './EmptyState';
import { ListCell } from './ListCell';
import { ScrollRoom } from './ScrollRoom';

export interface RowSource<Item> {
    rows: Item[] | null;
    error?: { message: string } | null;
    retry?: () => void;
    loadMore?: () => void;
}

export interface DataListProps<Item> {
    source: RowSource<Item>;
    renderRow: (item: Item, index: number) => ReactElement;
    role?: Role;
    empty?: ReactElement;
    /** Scrolls away with the rows. */
    header?: ReactElement;
}

/** A long list with its loading, failed and empty states. It fills a `Page` whose layout is `list`. */
export function DataList<Item extends { id: string }>(props: DataListProps<Item>): ReactElement {
    const { source, renderRow, role, empty, header } = props;
    return (
        <ScrollRoom>
            <View style={styles.frame}>
                <FlashList
                    // So that the keyboard can scroll a list whose rows are not pressable.
                    tabIndex={0}
                    role={role}
                    data={source.rows ?? []}
                    keyExtractor={(item) => item.id}
                    renderItem={({ item, index }) => renderRow(item, index)}
                    CellRendererComponent={ListCell}
                    ListHeaderComponent={header}
                    ListHeaderComponentStyle={styles.header}
                    ListEmptyComponent={source.rows ? empty : <Awaiting error={source.error} retry={source.retry} />}
                    onEndReached={source.loadMore}
                    onEndReachedThreshold={1.5}
                    onRefresh={source.retry}
                    refreshing={false}
                    // New rows arrive at the top of live lists, and should be seen to.
                    maintainVisibleContentPosition={{ disabled: true }}
                    nestedScrollEnabled
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                />
            </View>
        </ScrollRoom>
    );
}

const styles = StyleSheet.create({
    // Rows have their own padding, and should still line up with the header.
    frame: { flex: 1, marginHorizontal: -space.sm },
    header: { paddingHorizontal: space.sm },
    content: { paddingBottom: FLOATING_CLEARANCE_PT },
});
