import type { FolderAddress } from '@stowgate/client';
import { isRefusal, type Refusal } from '@stowgate/shared';

import { useAccount } from '../../../app/state/account';
import { useLiveRows } from '../../../app/state/liveRows';
import type { Root } from '../domain/roots';
import { watchTrail } from '../services/watchTrail';
import { useRoots } from './useRoots';

/** The rules refuse what is gone just as they refuse what is not granted, so the cause can be `unknown`. */
export type Loss = 'deleted' | 'revoked' | 'unknown';

export type NamedFolder = FolderAddress & { name: string };

interface Place {
    /** Null while it is loading, and once it is lost. */
    root: Root | null;
    /** From the root down to the folder itself. Empty until it is known. */
    trail: NamedFolder[];
    loss: Loss | null;
    error: Refusal | null;
    retry: () => void;
}

export const isLoss = (error: Refusal | null): boolean => isRefusal(error, 'forbidden', 'not_found');

/** Where a folder lies and whether the user may still be there. With `knownRootId`, the root is given at once. */
export function usePlace(folderId: string | undefined, knownRootId?: string): Place {
    const { rightsKnown } = useAccount();
    const roots = useRoots();
    const rootWith = (id: string | undefined): Root | null => roots.find((root) => root.id === id) ?? null;
    const isBelowRoot = folderId !== undefined && folderId !== knownRootId && !rootWith(folderId);
    const { rows, error, retry } = useLiveRows<'folders'>(
        isBelowRoot
            ? {
                  collection: 'folders',
                  key: `trail/${folderId}`,
                  // A refused listener has ended, and a new grant is the reason to try again.
                  extent: roots.map(({ id }) => id).join(),
                  watch: (client, watcher) => watchTrail(client, folderId, watcher),
              }
            : null,
    );

    const rootId = knownRootId ?? (isBelowRoot ? rows?.[0]?.rootId : folderId);
    const root = rootWith(rootId);

    function lossOf(): Loss | null {
        if (root) return isLoss(error) || rows?.some(({ deletedAt }) => deletedAt) ? 'deleted' : null;
        if (!rightsKnown) return null;
        if (rootId) return 'revoked';
        return isLoss(error) ? 'unknown' : null;
    }

    const loss = lossOf();
    if (!root || loss) return { root: null, trail: [], loss, error, retry };
    const isKnown = !isBelowRoot || Boolean(rows?.length);
    return { root, trail: isKnown ? [{ ...root, rootId: root.id }, ...(rows ?? [])] : [], loss, error, retry };
}
