import { isRefusal } from '@stowgate/shared';
import { useEffect, useMemo } from 'react';

import { useAccount } from '../../../app/state/account';
import { usePagedQuery, type PagedRows } from '../../../app/state/liveData';
import { useClient } from '../../../app/state/services';
import { entryOfFile, entryOfFolder, type Entry } from '../domain/entries';
import { readEntries, type EntryQueries } from '../services/readEntries';

export interface Listing extends PagedRows<Entry> {
    /** Every entry, also those on pages that have not been scrolled to. Offline, those at hand. */
    readAll: () => Promise<Entry[]>;
}

/** Folders and then files, as one live, paged list. */
export function useEntries(queries: EntryQueries | null): Listing {
    const client = useClient();
    const folders = usePagedQuery(queries?.folders ?? null);
    const files = usePagedQuery(queries?.files ?? null);
    const error = folders.error ?? files.error;

    // The refusal of a list can come before the news of the grant that was taken away.
    const { refreshRights } = useAccount();
    const isDenied = isRefusal(error, 'forbidden');
    useEffect(() => {
        if (isDenied) refreshRights();
    }, [isDenied, refreshRights]);

    const hasMoreFolders = folders.loadMore !== undefined;
    const rows = useMemo(
        () =>
            folders.rows &&
            files.rows && [...folders.rows.map(entryOfFolder), ...(hasMoreFolders ? [] : files.rows.map(entryOfFile))],
        [folders.rows, files.rows, hasMoreFolders],
    );
    const loadMore = folders.loadMore ?? files.loadMore;
    return {
        rows,
        error,
        loadMore,
        readAll: async () =>
            queries && loadMore && client.connectivity.get() ? readEntries(client, queries) : (rows ?? []),
        retry: () => [folders, files].forEach((source) => source.retry()),
    };
}
