import type { Client } from '@stowgate/client';
import { HISTORY_TITLES, localTimeZone, type HistoryFilter, type HistoryName, type LogCursor } from '@stowgate/shared';
import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';

import { saveGeneratedFile } from '../../../services/generatedFiles';

/** Saves every row that matches, a page at a time, and gives their number. */
export async function exportHistory(
    client: Client,
    history: HistoryName,
    filter: HistoryFilter,
    onProgress: (rowCount: number) => void,
): Promise<number> {
    const request = { exportId: randomUUID(), history, filter, timeZone: localTimeZone() };
    let rowCount = 0;

    async function* pagesAfter(after: LogCursor | null): AsyncIterable<Uint8Array> {
        let cursor = after;
        do {
            const page = await client.call('exportHistory', { ...request, after: cursor });
            onProgress((rowCount += page.rowCount));
            yield new TextEncoder().encode(page.csv);
            cursor = page.next;
        } while (cursor);
    }

    const name = `${HISTORY_TITLES[history]} ${formatISO(new Date(), { representation: 'date' })}.csv`;
    await saveGeneratedFile(name, 'text/csv', pagesAfter(null));
    return rowCount;
}
