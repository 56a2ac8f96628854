import { subfoldersQuery, type FolderAddress } from '@stowgate/client';
import { allows, mayCreateFolder } from '@stowgate/shared';
import { useState } from 'react';

import { useAccount } from '../../../app/state/account';
import { usePagedQuery } from '../../../app/state/liveData';
import type { RowSource } from '../../../components/DataList';
import type { Crumb } from '../components/Breadcrumbs';
import { isFile, type Entry } from '../domain/entries';
import { usePlace, type NamedFolder } from './usePlace';
import { useRoots } from './useRoots';

interface Destination {
    crumbs: Crumb[];
    folders: RowSource<NamedFolder>;
    enter: (folder: FolderAddress) => void;
    /** The open folder, if the entries may go there. */
    chosen: NamedFolder | undefined;
    obstacle: string | undefined;
}

/** A move stays within its root and starts where the entries are. A copy starts from all the roots that take uploads. */
export function useDestination(purpose: 'move' | 'copy', entries: Entry[]): Destination {
    const { group } = useAccount();
    const roots = useRoots().filter(({ right }) => allows(right, 'upload'));
    const [first] = entries;
    const origin = purpose === 'move' && first ? { id: first.parentId, rootId: first.rootId } : null;
    const [address, enter] = useState(origin);
    const { root, trail } = usePlace(address?.id, address?.rootId);
    const subfolders = usePagedQuery(address && subfoldersQuery(address));

    const travelling = new Set(entries.map(({ id }) => id));
    const rows = address
        ? (subfolders.rows?.filter(({ id }) => !travelling.has(id)) ?? null)
        : roots.map(({ id, name }) => ({ id, name, rootId: id }));
    const lacksFolderRight = root && !entries.every(isFile) && !mayCreateFolder(group, root.kind, root.right);
    const obstacle = purpose === 'copy' && lacksFolderRight ? 'You may not create folders here' : undefined;
    const crumbs = trail.map((step) => ({ label: step.name, onPress: () => enter(step) }));
    return {
        crumbs: origin ? crumbs : [{ label: 'All files', onPress: () => enter(null) }, ...crumbs],
        folders: { ...subfolders, rows },
        enter,
        chosen: obstacle || address?.id === origin?.id ? undefined : trail.at(-1),
        obstacle,
    };
}
