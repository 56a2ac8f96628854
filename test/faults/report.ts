import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

export type Report = ReturnType<typeof newReport>;

/** Counts in a file, which every process can add to, even in its last moment. */
function tallyIn(file: string) {
    appendFileSync(file, '');
    const all = () => readFileSync(file, 'utf8').split('\n').slice(0, -1);
    return {
        add: (kind: string) => appendFileSync(file, `${kind}\n`),
        total: () => all().length,
        lacking(kinds: string[]) {
            const seen = new Set(all());
            return kinds.filter((kind) => !seen.has(kind));
        },
        counts() {
            const counts: Record<string, number> = {};
            for (const kind of all().sort()) counts[kind] = (counts[kind] ?? 0) + 1;
            return counts;
        },
    };
}

export function newReport(dir: string) {
    return {
        /** Counted where they strike, and not when they are planned. */
        faults: tallyIn(path.join(dir, 'faults.tally')),
        /** The failures after which a client had to begin a job again. */
        setbacks: tallyIn(path.join(dir, 'setbacks.tally')),
        work: tallyIn(path.join(dir, 'work.tally')),
        /** Wrong answers and crashes. */
        problems: [] as Error[],
    };
}
