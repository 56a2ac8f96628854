import type { FileVersion, Refusal, StoredFile } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useTabOfRoot } from '../../../app/navigation/tabs';
import { useLiveDocument } from '../../../app/state/liveData';
import { entryOfFile } from '../domain/entries';
import type { Root } from '../domain/roots';
import { useBrowsing } from '../state/browsing';
import { useEntryActions, type EntryAction, type EntryActions } from './useEntryActions';
import { isLoss, usePlace, type Loss } from './usePlace';

const MAIN_ACTIONS: EntryAction['id'][] = ['download', 'link'];

interface FileDetail {
    /** Null while it is loading, and once it is lost. */
    found: { file: StoredFile; root: Root } | null;
    /** The names of the folders above it. */
    path: string[];
    loss: Loss | null;
    error: Refusal | null;
    retry: () => void;
    actions: EntryActions;
    mainActions: EntryAction[];
    otherActions: EntryAction[];
    isMenuShown: boolean;
    showMenu: (shown: boolean) => void;
    /** The version whose restoring waits to be confirmed. */
    restoring: FileVersion | null;
    setRestoring: (version: FileVersion | null) => void;
}

export function useFileDetail(): FileDetail {
    const navigation = useAppNavigation();
    const { fileId } = useParams<'FileDetail'>();
    const { openedFile } = useBrowsing();
    const { document, error, retry } = useLiveDocument('files', fileId);
    const file = document === undefined && !isLoss(error) && openedFile?.id === fileId ? openedFile : document;
    const { root, trail, loss } = usePlace(file?.folderId, file?.rootId);
    useTabOfRoot(root?.id);
    const actions = useEntryActions((done) => done === 'delete' && navigation.isFocused() && navigation.goBack());
    const [isMenuShown, showMenu] = useState(false);
    const [restoring, setRestoring] = useState<FileVersion | null>(null);

    function ownLoss(): Loss | null {
        if (file?.deletedAt) return 'deleted';
        return file === null || isLoss(error) ? 'unknown' : null;
    }

    const found = file && root && !file.deletedAt ? { file, root } : null;
    const offered = found ? actions.offeredFor([entryOfFile(found.file)]) : [];
    return {
        found,
        path: trail.map(({ name }) => name),
        loss: loss ?? ownLoss(),
        error,
        retry,
        actions,
        mainActions: offered.filter(({ id }) => MAIN_ACTIONS.includes(id)),
        otherActions: offered.filter(({ id }) => !MAIN_ACTIONS.includes(id)),
        isMenuShown,
        showMenu,
        restoring,
        setRestoring,
    };
}
