import { useMemo } from 'react';

import { useObservable } from '../../../app/state/services';
import { summarize, type QueueSummary } from '../domain/summary';
import type { Transfer } from '../model/transfer';
import { useQueue } from '../state/transfers';

export function useQueueState(): { transfers: Transfer[]; summary: QueueSummary } {
    const transfers = useObservable(useQueue().transfers);
    return useMemo(() => ({ transfers, summary: summarize(transfers) }), [transfers]);
}
