import { countOf } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { SearchField } from '../../../components/SearchField';
import { Breadcrumbs } from '../../files/components/Breadcrumbs';
import { EntryColumns } from '../../files/components/EntryColumns';
import { EntryRow } from '../../files/components/EntryRow';
import { usePcFolderPage } from '../hooks/usePcFolderPage';
import type { PcEntryRow } from '../hooks/usePcListing';

export function PcFolderPage(): ReactElement {
    const { title, crumbs, listing, filter, open, download } = usePcFolderPage();

    function renderRow(entry: PcEntryRow): ReactElement {
        const row = { name: entry.name, modifiedAt: new Date(entry.modifiedMs) };
        if (entry.kind !== 'file') {
            const icon = entry.kind === 'drive' ? 'harddisk' : undefined;
            return <EntryRow {...row} isFolder icon={icon} onPress={() => open(entry)} />;
        }
        const action = (
            <IconButton label={`Download ${entry.name}`} icon="tray-arrow-down" onPress={() => download(entry)} />
        );
        return <EntryRow {...row} isFolder={false} sizeBytes={entry.sizeBytes} actions={action} />;
    }

    return (
        <Page
            icon="monitor"
            overline="Remote PC"
            title={title}
            subtitle={listing.total === undefined ? 'Read-only' : `Read-only · ${countOf(listing.total, 'item')}`}
            layout="list"
        >
            {filter && (
                <>
                    <Breadcrumbs crumbs={crumbs} />
                    <SearchField label="Find in this folder" value={filter.text} onChange={filter.change} />
                </>
            )}
            {listing.rows && (
                <Notice tone="danger" message={listing.error?.message}>
                    <Button label="Retry" kind="quiet" compact onPress={listing.retryPage} />
                </Notice>
            )}
            <EntryColumns />
            <DataList
                source={listing}
                renderRow={renderRow}
                empty={
                    <EmptyState
                        icon="folder-open-outline"
                        message={filter?.text ? 'Nothing here has that in its name' : 'This folder is empty'}
                    />
                }
            />
        </Page>
    );
}
