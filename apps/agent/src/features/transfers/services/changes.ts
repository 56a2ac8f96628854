import { watch as watchNatively } from 'node:fs';
import path from 'node:path';

import { watch as watchEachEntry } from 'chokidar';

import { explain } from '../../../app/errors';
import { printNote } from '../../../terminal/output';

interface Changes {
    /** Forgets the changes so far, and gives a test for the paths on the way to them or beneath them. Null for none. */
    take(): ((localPath: string) => boolean) | null;
}

export async function watchChanges(root: string): Promise<Changes> {
    let changed = new Set<string>();
    let warned = false;

    function warn(error: unknown): void {
        if (!warned) printNote(`Some changes will be found only by the hourly pass: ${explain(error)}`);
        warned = true;
    }

    // Windows and macOS can watch a whole tree with one handle. Linux cannot.
    if (process.platform === 'linux') {
        const options = { ignoreInitial: true, followSymlinks: false, ignorePermissionErrors: true, atomic: false };
        const watcher = watchEachEntry(root, options).on('error', warn);
        watcher.on('all', (_event, localPath) => changed.add(localPath));
        await new Promise<void>((ready) => watcher.once('ready', ready));
    } else {
        const watcher = watchNatively(root, { recursive: true }, (_event, name) =>
            changed.add(path.join(root, name ?? '')),
        );
        watcher.on('error', warn);
    }

    return {
        take() {
            if (changed.size === 0) return null;
            const taken = changed;
            changed = new Set();
            const onTheWay = new Set([...taken].flatMap(withAncestors));
            return (localPath) => onTheWay.has(localPath) || withAncestors(localPath).some((above) => taken.has(above));
        },
    };
}

function withAncestors(localPath: string): string[] {
    const parent = path.dirname(localPath);
    return parent === localPath ? [localPath] : [localPath, ...withAncestors(parent)];
}
