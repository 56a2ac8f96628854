import { moveEntries, trashEntries } from '@stowgate/client';
import { allows, mayCreateLink } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { useClient, useOnline } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import type { MenuItem } from '../../../components/Sheet';
import { useTransfers } from '../../transfers/state/transfers';
import { isFile, refOf, type Entry } from '../domain/entries';
import { readTree } from '../services/arrivals';
import { useArrivals, type ClashQuestion } from './useArrivals';
import { useBatchReport } from './useBatchReport';
import type { NamedFolder } from './usePlace';
import { useRoots } from './useRoots';

type Question = { type: 'rename'; entry: Entry } | { type: 'move' | 'copy' | 'delete'; entries: Entry[] };

export interface EntryAction extends MenuItem {
    id: 'download' | 'link' | Question['type'];
}

export interface EntryActions {
    /** What the user may do just now with entries of one root. */
    offeredFor: (entries: Entry[]) => EntryAction[];
    question: Question | null;
    clashQuestion: ClashQuestion | undefined;
    dismiss: () => void;
    rename: (entry: Entry, name: string) => Promise<void>;
    move: (entries: Entry[], destination: NamedFolder) => Promise<void>;
    copy: (entries: Entry[], destination: NamedFolder) => void;
    trash: (entries: Entry[]) => Promise<void>;
}

const originOf = ({ id, name, sizeBytes }: Entry): { fileId: string; name: string; sizeBytes: number } => ({
    fileId: id,
    name,
    sizeBytes,
});

export function useEntryActions(onDone: (action: EntryAction['id']) => void): EntryActions {
    const client = useClient();
    const disabled = !useOnline();
    const { group } = useAccount();
    const roots = useRoots();
    const navigation = useAppNavigation();
    const transfers = useTransfers();
    const arrivals = useArrivals();
    const report = useBatchReport();
    const [question, ask] = useState<Question | null>(null);

    function download(files: Entry[]): void {
        transfers.download(files.map(originOf));
        onDone('download');
    }

    const copying = useAction(async (entries: Entry[], destination: NamedFolder) => {
        const copies = await arrivals.prepare(destination, await readTree(client, entries));
        if (!copies) return;
        // The queue tells of the files that it copies, and never hears of an empty folder.
        if (copies.length === 0) report(entries, [], `copied to ${destination.name}`);
        else transfers.copy(copies.map(({ file, ...target }) => ({ ...originOf(file), ...target })));
        onDone('copy');
    });

    function offeredFor(entries: Entry[]): EntryAction[] {
        const right = roots.find(({ id }) => id === entries[0]?.rootId)?.right ?? null;
        const [mayDownload, mayChange] = [allows(right, 'download'), allows(right, 'upload')];
        const files = entries.filter(isFile);
        const only = entries.length === 1 ? entries[0] : undefined;
        const asking = (next: Question): Pick<EntryAction, 'id' | 'disabled' | 'onPress'> => ({
            id: next.type,
            disabled,
            onPress: () => ask(next),
        });
        const offers: (EntryAction | false | undefined)[] = [
            mayDownload &&
                files.length > 0 && {
                    id: 'download',
                    label: files.length < entries.length ? 'Download files' : 'Download',
                    icon: 'tray-arrow-down',
                    onPress: () => download(files),
                },
            only?.kind === 'file' &&
                mayCreateLink(group, right) && {
                    id: 'link',
                    label: 'Create Link',
                    icon: 'link-variant',
                    disabled,
                    onPress: () => navigation.navigate('CreateLink', { fileId: only.id }),
                },
            mayChange &&
                only && { ...asking({ type: 'rename', entry: only }), label: 'Rename', icon: 'pencil-outline' },
            mayChange && { ...asking({ type: 'move', entries }), label: 'Move', icon: 'folder-move-outline' },
            mayDownload &&
                roots.some((root) => allows(root.right, 'upload')) && {
                    ...asking({ type: 'copy', entries }),
                    label: 'Copy',
                    icon: 'content-copy',
                },
            mayChange && {
                ...asking({ type: 'delete', entries }),
                label: 'Delete',
                icon: 'trash-can-outline',
                danger: true,
            },
        ];
        return offers.filter((offer) => !!offer);
    }

    return {
        offeredFor,
        question,
        clashQuestion: arrivals.question,
        dismiss: () => ask(null),
        copy: copying.run,
        async rename(entry, name) {
            await client.call('renameEntry', { ...refOf(entry), name });
            onDone('rename');
        },
        async move(entries, destination) {
            const results = await moveEntries(client, entries.map(refOf), destination.id);
            report(entries, results, `moved to ${destination.name}`);
            onDone('move');
        },
        async trash(entries) {
            report(entries, await trashEntries(client, entries.map(refOf)), 'moved to Trash');
            onDone('delete');
        },
    };
}
