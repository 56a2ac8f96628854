import type { SearchHit } from '@stowgate/shared';
import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { TYPING_PAUSE_MS, useAnswer } from '../../../app/state/useAnswer';
import type { RowSource } from '../../../components/DataList';
import type { MenuItem } from '../../../components/Sheet';
import { entryOfFile, entryOfFolder, type Entry } from '../domain/entries';
import { useEntryActions, type EntryActions } from './useEntryActions';
import { useFileNavigation } from './useFileNavigation';
import { useRoots } from './useRoots';

interface Search {
    typed: string;
    type: (text: string) => void;
    /** What the results are for. */
    query: string;
    results: RowSource<Entry>;
    hasMore: boolean;
    actions: EntryActions;
    menuFor: (entry: Entry) => MenuItem[];
    open: (entry: Entry) => void;
}

function entryOfHit(hit: SearchHit): Entry {
    const entry = hit.kind === 'file' ? entryOfFile(hit.file) : entryOfFolder(hit.folder);
    return { ...entry, extra: hit.path.map(({ name }) => name).join(' / ') };
}

export function useSearch(): Search {
    const navigation = useAppNavigation();
    const { open, openFolder } = useFileNavigation();
    const roots = useRoots();
    const query = useParams<'Search'>()?.query ?? '';
    const [typed, setTyped] = useState(query);
    const search = useDebouncedCallback(
        (text: string) => navigation.setParams({ query: text.trim() }),
        TYPING_PAUSE_MS,
    );
    const { answer, error, retry } = useAnswer('searchEntries', query ? { query } : null);
    const actions = useEntryActions(retry);

    // Results are not live, and what was opened from them may have been renamed or deleted there.
    useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);

    const hits = answer?.hits.map(entryOfHit).filter(({ rootId }) => roots.some(({ id }) => id === rootId));
    return {
        typed,
        type(text) {
            setTyped(text);
            search(text);
        },
        query,
        results: { rows: query ? (hits ?? null) : [], error, retry },
        hasMore: answer?.more ?? false,
        actions,
        menuFor: (entry) => [
            {
                label: 'Open its folder',
                icon: 'folder-open-outline',
                onPress: () => openFolder({ id: entry.parentId, rootId: entry.rootId }),
            },
            ...actions.offeredFor([entry]),
        ],
        open,
    };
}
