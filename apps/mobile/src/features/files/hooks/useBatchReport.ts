import { useAccount } from '../../../app/state/account';
import { useToasts } from '../../../app/state/toasts';
import { batchRefusal } from '../domain/batchOutcome';
import { describeEntries, type Entry } from '../domain/entries';

type BatchReport = (entries: Entry[], results: object[], done: string, note?: string | false) => void;

/** Announces a batch that worked, and throws for one that did not. `done` is a phrase such as "moved to Trash". */
export function useBatchReport(): BatchReport {
    const { refreshRights } = useAccount();
    const toasts = useToasts();
    return (entries, results, done, note) => {
        const refusal = batchRefusal(entries, results, done);
        if (refusal?.code === 'forbidden') refreshRights();
        if (refusal) throw refusal;
        const numbered = results.some((result, index) => 'name' in result && result.name !== entries[index]?.name);
        const sentences = [
            `${describeEntries(entries)} ${done}`,
            numbered && 'A name was taken, so a number was added',
            note,
        ];
        toasts.success(sentences.filter(Boolean).join('. '));
    };
}
