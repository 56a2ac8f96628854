import { watch as watchNatively } from 'node:fs';
import path from 'node:path';

import { watch as watchEachEntry } from 'chokidar';

import { explain } from '../../../app/errors';
import { printNote } from '../../../terminal/output';

export async function watchChanges(root: string, onChange: (localPath: string) => void): Promise<void> {
    let warned = false;

    function warn(error: unknown): void {
        if (!warned) printNote(`Some changes will be found only by the hourly pass: ${explain(error)}`);
        warned = true;
    }

    // Windows and macOS can watch a whole tree with one handle. Linux cannot.
    if (process.platform === 'linux') {
        const options = { ignoreInitial: true, followSymlinks: false, ignorePermissionErrors: true, atomic: false };
        const watcher = watchEachEntry(root, options).on('error', warn);
        watcher.on('all', (_event, localPath) => onChange(localPath));
        await new Promise<void>((ready) => watcher.once('ready', ready));
    } else {
        const watcher = watchNatively(root, { recursive: true }, (_event, name) =>
            onChange(path.join(root, name ?? '')),
        );
        watcher.on('error', warn);
    }
}
