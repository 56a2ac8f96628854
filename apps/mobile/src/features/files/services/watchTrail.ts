import type { Client, Unsubscribe, Watcher } from '@stowgate/client';
import { Refusal, type Folder } from '@stowgate/shared';

/** Follows a folder and those between it and its root, from the top down, through renames, moves and deletions. */
export function watchTrail(client: Client, folderId: string, watcher: Watcher<Folder[]>): Unsubscribe {
    let folder: Folder | undefined;
    let above: Folder[] | undefined;
    let stopAbove: Unsubscribe | undefined;

    function report(foldersAbove: Folder[] | undefined): void {
        above = foldersAbove;
        if (folder && above) watcher.next([...above, folder]);
    }

    const stop = client.watchDocument('folders', folderId, {
        error: watcher.error,
        next(current) {
            if (!current) return watcher.error(new Refusal('not_found'));
            const { parentId, rootId } = current;
            const stayed = parentId === folder?.parentId;
            folder = current;
            if (stayed) return report(above);
            stopAbove?.();
            const isTop = parentId === null || parentId === rootId;
            stopAbove = isTop ? undefined : watchTrail(client, parentId, { next: report, error: watcher.error });
            report(isTop ? [] : undefined);
        },
    });
    return () => {
        stop();
        stopAbove?.();
    };
}
