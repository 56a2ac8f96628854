import { offlineSince, Refusal, type PcEntry, type PcPage } from '@stowgate/shared';
import { useMemo, useState } from 'react';

import { useAnswer } from '../../../app/state/useAnswer';
import type { RowSource } from '../../../components/DataList';

export type PcEntryRow = PcEntry & { id: string };

export interface PcListing extends RowSource<PcEntryRow> {
    total: number | undefined;
    /** Asks again for the page that failed, and keeps the rows before it. */
    retryPage: () => void;
}

const NO_PAGES: PcPage[] = [];

/** A folder of the PC, a page at a time. Nothing of it is kept on the device. */
export function usePcListing(folder: { deviceId: string; path: string; filter: string }): PcListing {
    const key = JSON.stringify(folder);
    const [passed, setPassed] = useState({ key, pages: NO_PAGES });
    const earlier = passed.key === key ? passed.pages : NO_PAGES;
    const { answer, error, retry } = useAnswer('listPcFolder', { ...folder, after: earlier.at(-1)?.next ?? null });
    const pages = useMemo(() => (answer ? [...earlier, answer] : earlier), [earlier, answer]);
    const rows = useMemo(
        () => pages.flatMap((page) => page.entries.map((entry) => ({ ...entry, id: entry.name }))),
        [pages],
    );

    // A PC may take a while to answer, so a failure makes way for the spinner as soon as it is retried.
    const [retried, setRetried] = useState<typeof error>(null);
    function retryPage(): void {
        setRetried(error);
        retry();
    }

    return {
        rows: pages.length > 0 ? rows : null,
        total: pages.at(-1)?.total,
        error: error === retried ? null : withLastSeen(error),
        loadMore: answer?.next ? () => setPassed({ key, pages }) : undefined,
        retryPage,
        retry() {
            setPassed({ key, pages: NO_PAGES });
            retryPage();
        },
    };
}

function withLastSeen(error: Refusal | null): Refusal | null {
    const lastSeenMs = error?.details.facts?.lastSeenMs;
    if (typeof lastSeenMs !== 'number') return error;
    return new Refusal('pc_offline', offlineSince({ lastSeenAt: new Date(lastSeenMs) }));
}
