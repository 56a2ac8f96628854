import { emptyTrash, purgeEntries, restoreEntries, trashQuery } from '@stowgate/client';
import { allows } from '@stowgate/shared';
import { max } from 'date-fns/max';
import { useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useTabOfRoot } from '../../../app/navigation/tabs';
import { useAccount } from '../../../app/state/account';
import type { PagedRows } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import type { MenuItem } from '../../../components/Sheet';
import { refOf, type Entry } from '../domain/entries';
import type { Root } from '../domain/roots';
import { useBatchReport } from './useBatchReport';
import { useEntries } from './useEntries';
import { useRoots } from './useRoots';
import { useSelection, type Selection } from './useSelection';

/** Some entries, or all that had been deleted when the user was asked. */
type Doomed = Entry[] | { deletedUpTo: Date };

interface Trash {
    roots: Root[];
    root: Root | undefined;
    isRevoked: boolean;
    online: boolean;
    listing: PagedRows<Entry>;
    selection: Selection;
    doomed: Doomed | null;
    offeredFor: (entries: Entry[]) => MenuItem[];
    switchTo: (rootId: string) => void;
    askToEmpty: () => void;
    deleteForGood: (doomed: Doomed) => Promise<void>;
    dismiss: () => void;
}

export function useTrash(): Trash {
    const client = useClient();
    const online = useOnline();
    const navigation = useAppNavigation();
    const { rightsKnown } = useAccount();
    const report = useBatchReport();
    const [doomed, setDoomed] = useState<Doomed | null>(null);

    const { rootId } = useParams<'Trash'>();
    const roots = useRoots().filter(({ right }) => allows(right, 'upload'));
    const root = roots.find(({ id }) => id === rootId);
    useTabOfRoot(root?.id);
    const queries = { folders: trashQuery('folders', rootId), files: trashQuery('files', rootId) };
    const listing = useEntries(root ? queries : null);
    const selection = useSelection(listing);

    const restoring = useAction(async (entries: Entry[]) => {
        const results = await restoreEntries(client, entries.map(refOf));
        selection.end();
        const strayed = results.some(
            (result, index) => 'folderId' in result && result.folderId !== entries[index]?.parentId,
        );
        report(entries, results, 'restored', strayed && `What had lost its folder is now at the top of ${root?.name}`);
    });

    function offeredFor(entries: Entry[]): MenuItem[] {
        if (entries.length === 0) return [];
        const disabled = !online || restoring.busy;
        return [
            { label: 'Restore', icon: 'restore', disabled, onPress: () => restoring.run(entries) },
            {
                label: 'Delete for good',
                icon: 'delete-forever-outline',
                danger: true,
                disabled,
                onPress: () => setDoomed(entries),
            },
        ];
    }

    return {
        roots,
        root,
        isRevoked: rightsKnown && !root,
        online,
        listing,
        selection,
        doomed,
        offeredFor,
        switchTo: (id) => navigation.setParams({ rootId: id }),
        askToEmpty: () => setDoomed({ deletedUpTo: max((listing.rows ?? []).map(({ modifiedAt }) => modifiedAt)) }),
        async deleteForGood(what) {
            if (Array.isArray(what)) report(what, await purgeEntries(client, what.map(refOf)), 'deleted for good');
            else await emptyTrash(client, rootId, what.deletedUpTo);
            selection.end();
        },
        dismiss: () => setDoomed(null),
    };
}
