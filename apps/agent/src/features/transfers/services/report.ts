import { printNote, printResult } from '../../../terminal/output';
import { summaryOf, type Tally } from '../domain/tally';

export function report(verb: string, tally: Tally): void {
    for (const failure of tally.failures.toSorted()) printNote(`Failed: ${failure}`);
    printResult(summaryOf(verb, tally));
    process.exitCode = tally.failures.length > 0 ? 1 : 0;
}
