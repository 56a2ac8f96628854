import { TRASH_DAYS } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { Select } from '../../../components/Select';
import { EntryList } from '../components/EntryList';
import { Lost } from '../components/Lost';
import { SelectionBar } from '../components/SelectionBar';
import { describeEntries } from '../domain/entries';
import { useTrash } from '../hooks/useTrash';

export function TrashPage(): ReactElement {
    const trash = useTrash();
    const { root, listing, selection, doomed } = trash;
    const header = { icon: 'trash-can-outline', overline: root?.name ?? 'Files', title: 'Trash' } as const;

    if (trash.isRevoked) {
        return (
            <Page {...header} layout="board">
                <Lost loss="revoked" kind="Trash" />
            </Page>
        );
    }

    return (
        <Page {...header} subtitle={`Kept for ${TRASH_DAYS} days, outside your quota`} layout="list">
            {selection.active ? (
                <SelectionBar selection={selection} actions={trash.offeredFor(selection.entries)} />
            ) : (
                <Row wrap style={styles.tools}>
                    <Select
                        chip
                        label="Trash of"
                        choices={trash.roots.map(({ id, name }) => ({ value: id, label: name }))}
                        value={root?.id ?? ''}
                        onChange={trash.switchTo}
                    />
                    {Boolean(listing.rows?.length) && (
                        <Button
                            label="Empty Trash"
                            kind="danger"
                            compact
                            disabled={!trash.online}
                            onPress={trash.askToEmpty}
                        />
                    )}
                </Row>
            )}
            <EntryList
                source={listing}
                modifiedTitle="Deleted"
                extraTitle="Deleted by"
                selection={selection}
                menuFor={(entry) => trash.offeredFor([entry])}
                empty={<EmptyState icon="trash-can-outline" message="Trash is empty" />}
            />
            {doomed && (
                <ConfirmDialog
                    icon="delete-forever-outline"
                    title={Array.isArray(doomed) ? 'Delete for good?' : 'Empty this Trash?'}
                    subject={Array.isArray(doomed) ? describeEntries(doomed) : root?.name}
                    consequence="This cannot be undone. Earlier versions are deleted too."
                    danger
                    confirmLabel="Delete for good"
                    onConfirm={() => trash.deleteForGood(doomed)}
                    onClose={trash.dismiss}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    tools: { justifyContent: 'space-between' },
});
