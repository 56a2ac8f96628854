import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import type { RowSource } from '../../../components/DataList';
import { Awaiting } from '../../../components/EmptyState';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';

const FIRST_ROWS = 25;

interface ShortListProps<Item> {
    source: RowSource<Item>;
    empty: string;
    renderRow: (item: Item) => ReactElement;
}

/** Rows inside something that already scrolls. They are all drawn, so a long list comes a step at a time. */
export function ShortList<Item extends { id: string }>({
    source,
    empty,
    renderRow,
}: ShortListProps<Item>): ReactElement {
    const [limit, setLimit] = useState(FIRST_ROWS);
    const { rows, error, retry, loadMore } = source;
    if (!rows) return <Awaiting error={error} retry={retry} />;
    const hidden = rows.length - limit;

    function showMore(): void {
        if (hidden < limit) loadMore?.();
        if (hidden >= 0) setLimit(limit * 2);
    }

    return (
        <>
            {rows.slice(0, limit).map((item) => (
                <Fragment key={item.id}>{renderRow(item)}</Fragment>
            ))}
            {(hidden > 0 || loadMore) && (
                <Button
                    label={loadMore ? 'Show more' : `Show more (${hidden})`}
                    kind="quiet"
                    compact
                    onPress={showMore}
                />
            )}
            {rows.length === 0 && !loadMore && (
                <Words size="label" color="secondary" style={styles.empty}>
                    {empty}
                </Words>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    empty: { padding: space.sm },
});
