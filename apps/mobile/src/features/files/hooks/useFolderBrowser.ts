import type { ListingOrder } from '@stowgate/client';
import { allows, mayCreateFolder } from '@stowgate/shared';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useTabOfRoot } from '../../../app/navigation/tabs';
import { useAccount } from '../../../app/state/account';
import type { PagedRows } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { pickDocuments } from '../../../services/pickers';
import type { Crumb } from '../components/Breadcrumbs';
import type { Entry } from '../domain/entries';
import type { Root } from '../domain/roots';
import { contentsOf } from '../services/readEntries';
import { useBrowsing } from '../state/browsing';
import { useEntries } from './useEntries';
import { useEntryActions, type EntryActions } from './useEntryActions';
import { useFileNavigation } from './useFileNavigation';
import { usePlace, type Loss } from './usePlace';
import { useSelection, type Selection } from './useSelection';
import { useUploads, type Uploads } from './useUploads';

type Sheet = 'source' | 'newFolder' | 'sort' | 'more';

export interface FolderBrowser {
    name: string;
    companyName: string;
    root: Root | null;
    loss: Loss | null;
    online: boolean;
    crumbs: Crumb[];
    listing: PagedRows<Entry>;
    order: ListingOrder;
    setOrder: (order: ListingOrder) => void;
    selection: Selection;
    actions: EntryActions;
    /** Null where the user may not upload. */
    uploads: Uploads | null;
    mayAddFolder: boolean;
    /** False where there is nothing to do with a selection. */
    maySelect: boolean;
    sheet: Sheet | null;
    showSheet: (sheet: Sheet | null) => void;
    startUpload: () => void;
    addFolder: (name: string, requestId: string) => Promise<unknown>;
    open: (entry: Entry) => void;
    openTrash: () => void;
}

export function useFolderBrowser(folderId: string, knownRootId: string | undefined): FolderBrowser {
    const client = useClient();
    const online = useOnline();
    const { company, group } = useAccount();
    const navigation = useAppNavigation();
    const { open, returnTo } = useFileNavigation();
    const { order, setOrder } = useBrowsing();
    const [sheet, showSheet] = useState<Sheet | null>(null);

    const place = usePlace(folderId, knownRootId);
    const { root, trail, loss } = place;
    useTabOfRoot(root?.id);
    const address = root && { id: folderId, rootId: root.id };
    const entries = useEntries(address && contentsOf(address, order));
    const selection = useSelection(entries);
    const actions = useEntryActions(selection.end);
    const uploads = useUploads(root && allows(root.right, 'upload') ? address : null, entries);

    const crumbs = trail.map((step) => ({ label: step.name, onPress: () => returnTo(step) }));
    const sharedCrumb = { label: 'Shared', onPress: () => navigation.popTo('Home', { screen: 'Shared' }) };
    return {
        name: trail.at(-1)?.name ?? 'Folder',
        companyName: company.name,
        root,
        loss,
        online,
        crumbs: root?.kind === 'shared' ? [sharedCrumb, ...crumbs] : crumbs,
        listing: {
            ...entries,
            error: entries.error ?? place.error,
            retry: () => [entries, place].forEach((source) => source.retry()),
        },
        order,
        setOrder,
        selection,
        actions,
        uploads,
        mayAddFolder: root !== null && mayCreateFolder(group, root.kind, root.right),
        maySelect: allows(root?.right ?? null, 'download'),
        sheet,
        showSheet,
        // A browser's own chooser already offers the camera roll where there is one.
        startUpload: () => (Platform.OS === 'web' ? uploads?.addPicked(pickDocuments()) : showSheet('source')),
        addFolder: (name, requestId) => client.call('createFolder', { requestId, parentId: folderId, name }),
        open,
        openTrash: () => root && navigation.navigate('Trash', { rootId: root.id }),
    };
}
