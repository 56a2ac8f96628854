import { DAY_MS, HOUR_MS } from '@stowgate/shared';

import { scopeOf, type Scope } from '../domain/scope';
import type { Tally } from '../domain/tally';
import { createSurvey } from './survey';

interface BackupRounds {
    noteChange: (localPath: string) => void;
    /** Makes the pass that is due, if any is. Without a scope it is a whole one. */
    runDue(pass: (scope?: Scope) => Promise<Tally>): Promise<void>;
}

/**
 * What a lasting backup owes, kept across lost connections. Each hour it tries failed files again, and looks over the
 * disk for what the system did not report. Only a whole pass reads every file's record on the server, so that is daily.
 */
export function createBackupRounds(root: string): BackupRounds {
    const survey = createSurvey(root);
    const changed = new Set<string>();
    const failed = new Set<string>();
    const dueMs = { survey: 0, wholePass: 0 };
    const noteChange = (localPath: string): void => void changed.add(localPath);

    return {
        noteChange,
        async runDue(pass) {
            if (Date.now() >= dueMs.survey) {
                [...(await survey()), ...failed].forEach(noteChange);
                failed.clear();
                dueMs.survey = Date.now() + HOUR_MS;
            }
            const isWhole = Date.now() >= dueMs.wholePass;
            if (!isWhole && changed.size === 0) return;

            const taken = [...changed];
            changed.clear();
            const { failures } = await pass(isWhole ? undefined : scopeOf(taken)).catch((error: unknown) => {
                taken.forEach(noteChange);
                throw error;
            });
            for (const { label } of failures) failed.add(label);
            if (isWhole) dueMs.wholePass = Date.now() + DAY_MS;
        },
    };
}
