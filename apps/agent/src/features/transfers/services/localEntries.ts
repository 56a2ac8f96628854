import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';

import { Refusal } from '@stowgate/shared';

import { SETTINGS_DIR } from '../../../services/settings';
import { printNote } from '../../../terminal/output';
import type { NamedEntry } from '../domain/names';

export interface LocalEntry extends NamedEntry {
    /** Its real path. */
    localPath: string;
}

/** A path that the user named. A link is followed here, and nowhere below. */
export async function namedEntry(typed: string): Promise<LocalEntry> {
    const localPath = await realpath(typed);
    const stats = await stat(localPath);
    if (!stats.isFile() && !stats.isDirectory()) throw new Refusal('invalid', `${typed} is not a file or a folder`);
    const name = path.basename(path.resolve(typed)) || 'Drive';
    return { name, kind: stats.isFile() ? 'file' : 'folder', localPath };
}

/** Leaves out links, special files, and the agent's own settings, whose tokens would let a reader sign in. */
export async function entriesIn(folder: string, { quietly = false } = {}): Promise<LocalEntry[]> {
    const [entries, settingsDir] = await Promise.all([
        readdir(folder, { withFileTypes: true }),
        realpath(SETTINGS_DIR),
    ]);
    return entries.flatMap((entry): LocalEntry[] => {
        const { name } = entry;
        const localPath = path.join(folder, name);
        if (localPath === settingsDir) return [];
        if (entry.isFile() || entry.isDirectory())
            return [{ name, kind: entry.isFile() ? 'file' : 'folder', localPath }];
        if (quietly) return [];
        printNote(`Skipped ${localPath}: it is ${entry.isSymbolicLink() ? 'a symbolic link' : 'a special file'}`);
        return [];
    });
}
