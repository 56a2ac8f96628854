import { countOf, isRefusedItem, Refusal } from '@stowgate/shared';

import type { Entry } from './entries';

/** One sentence for all that a batch refused, or null if it refused nothing. `done` is a word such as "moved". */
export function batchRefusal(entries: Entry[], results: object[], done: string): Refusal | null {
    const refused = results.flatMap((result, index) =>
        isRefusedItem(result) ? [{ ...result.refusal, name: entries[index]?.name }] : [],
    );
    const [first] = refused;
    if (!first) return null;
    if (entries.length === 1) return new Refusal(first.code, first.message);
    const count = `${refused.length} of ${countOf(entries.length, 'item')}`;
    return new Refusal(first.code, `${count} could not be ${done}. ${first.name}: ${first.message}`);
}
