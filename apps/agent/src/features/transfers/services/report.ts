import { printNote, printResult } from '../../../terminal/output';
import { summaryOf, type Tally } from '../domain/tally';

export function report(verb: string, tally: Tally): void {
    const lines = tally.failures.map(({ label, reason }) => `Failed: ${label}: ${reason}`);
    for (const line of lines.sort()) printNote(line);
    printResult(summaryOf(verb, tally));
    process.exitCode = tally.failures.length > 0 ? 1 : 0;
}
