import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';

import pLimit from 'p-limit';

import { entriesIn, type LocalEntry } from './localEntries';

const ENTRIES_AT_ONCE = 16;

/** Each survey gives the paths that are new or changed since the one before, from this PC's disk alone. */
export function createSurvey(root: string): () => Promise<string[]> {
    const inTurn = pLimit(ENTRIES_AT_ONCE);
    let earlierMarks = new Set<string>();

    return async () => {
        const marks = new Set<string>();
        const changed: string[] = [];
        const folders = [root];

        async function look(entry: LocalEntry): Promise<void> {
            const mark = await markOf(entry);
            marks.add(mark);
            if (!earlierMarks.has(mark)) changed.push(entry.localPath);
            if (entry.kind === 'folder') folders.push(entry.localPath);
        }

        // What cannot be read counts as changed, so that the pass which follows says why.
        for (const folder of folders) {
            const entries = await entriesIn(folder, { quietly: true }).catch(() => void changed.push(folder));
            await inTurn.map(entries ?? [], (entry) => look(entry).catch(() => changed.push(entry.localPath)));
        }
        earlierMarks = marks;
        return changed;
    };
}

async function markOf({ kind, localPath }: LocalEntry): Promise<string> {
    const stats = kind === 'file' ? await stat(localPath) : undefined;
    const facts = [localPath, stats?.size, stats?.mtimeMs, stats?.ctimeMs];
    return createHash('sha256').update(JSON.stringify(facts)).digest('base64');
}
