import { countOf } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { SearchField } from '../../../components/SearchField';
import { Breadcrumbs } from '../../files/components/Breadcrumbs';
import { EntryTable, type EntryFacts } from '../../files/components/EntryTable';
import { usePcFolderPage } from '../hooks/usePcFolderPage';
import type { PcEntryRow } from '../hooks/usePcListing';

export function PcFolderPage(): ReactElement {
    const { title, crumbs, listing, filter, open, download } = usePcFolderPage();

    function downloadButton(entry: PcEntryRow): ReactElement | null {
        if (isFolder(entry)) return null;
        return <IconButton label={`Download ${entry.name}`} icon="tray-arrow-down" onPress={() => download(entry)} />;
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
            <EntryTable
                source={listing}
                factsOf={factsOf}
                onOpen={open}
                canOpen={isFolder}
                actions={downloadButton}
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

function isFolder({ kind }: PcEntryRow): boolean {
    return kind !== 'file';
}

function factsOf(entry: PcEntryRow): EntryFacts {
    const icon = entry.kind === 'drive' ? 'harddisk' : undefined;
    return { ...entry, icon, isFolder: isFolder(entry), modifiedAt: new Date(entry.modifiedMs) };
}
