import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { SearchField } from '../../../components/SearchField';
import { EntryDialogs } from '../components/EntryDialogs';
import { EntryList } from '../components/EntryList';
import { useSearch } from '../hooks/useSearch';

export function SearchPage(): ReactElement {
    const { typed, type, query, results, hasMore, actions, menuFor, open } = useSearch();
    return (
        <Page icon="magnify" overline="All files" title="Search" layout="list">
            <SearchField label="Search files and folders" value={typed} onChange={type} autoFocus />
            {hasMore && <Notice message="There may be more matches. Type more of the name to find them." />}
            <EntryList
                source={results}
                extraTitle="Folder"
                menuFor={menuFor}
                onOpen={open}
                empty={
                    <EmptyState
                        icon="file-search-outline"
                        message={query ? 'Nothing found' : 'Find a file or folder'}
                        detail="Type the start of any word in its name."
                    />
                }
            />
            <EntryDialogs actions={actions} />
        </Page>
    );
}
