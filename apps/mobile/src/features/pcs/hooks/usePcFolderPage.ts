import { pcPathNames, type PcEntry } from '@stowgate/shared';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useLiveDocument } from '../../../app/state/liveData';
import { useTransfers } from '../../transfers/state/transfers';
import { usePcListing, type PcListing } from './usePcListing';

const TYPING_PAUSE_MS = 300;
const MAX_FILTER_LENGTH = 255;

interface PcFolderPageModel {
    title: string;
    crumbs: { label: string; onPress: () => void }[];
    listing: PcListing;
    /** Null on the list of drives. */
    filter: { text: string; change: (text: string) => void } | null;
    open: (folder: PcEntry) => void;
    download: (file: PcEntry) => void;
}

export function usePcFolderPage(): PcFolderPageModel {
    const { deviceId, folder = '' } = useParams<'PcFolder'>();
    const navigation = useAppNavigation();
    const transfers = useTransfers();
    const pcName = useLiveDocument('pcSessions', deviceId).document?.name ?? 'PC';
    const [typed, setTyped] = useState('');
    const [filter] = useDebounce(typed.trim().slice(0, MAX_FILTER_LENGTH), TYPING_PAUSE_MS);
    const names = pcPathNames(folder);
    const pathTo = ({ name }: PcEntry): string => [...names, name].join('/');

    /** After a reload the folders above are not in the stack, and there is nothing to go back to. */
    function goUpTo(depth: number): void {
        const stacked = navigation.getState().routes.filter(({ name }) => name === 'PcFolder').length;
        const levels = names.length - depth;
        if (levels < stacked) return navigation.pop(levels);
        navigation.popToTop();
        navigation.navigate('PcFolder', { deviceId, folder: names.slice(0, depth).join('/') });
    }

    return {
        title: names.at(-1) ?? pcName,
        crumbs: [pcName, ...names].map((label, depth) => ({ label, onPress: () => goUpTo(depth) })),
        listing: usePcListing({ deviceId, path: folder, filter }),
        filter: names.length > 0 ? { text: typed, change: setTyped } : null,
        open: (entry) => navigation.push('PcFolder', { deviceId, folder: pathTo(entry) }),
        download: (file) =>
            transfers.downloadFromPc({ deviceId, path: pathTo(file), name: file.name, sizeBytes: file.sizeBytes }),
    };
}
