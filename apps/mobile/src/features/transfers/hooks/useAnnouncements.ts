import { CHUNK_BYTES } from '@stowgate/shared';
import { useEffect } from 'react';

import { useOnline } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { askToNotify, notifyIfAway } from '../../../services/notifications';
import { describeOutcome } from '../domain/wording';
import { isActive, type Transfer } from '../model/transfer';
import { useQueue } from '../state/transfers';
import { useQueueState } from './useQueueState';

// Whatever goes wrong with a notification changes nothing else.
const ignore = (): void => undefined;

/** Shows a refusal the moment it comes, and tells of the end once the queue has run dry. */
export function useAnnouncements(): void {
    const queue = useQueue();
    const toasts = useToasts();
    const online = useOnline();
    const { active, bytesTotal } = useQueueState().summary;
    const mayTakeAWhile = active > 0 && (bytesTotal > CHUNK_BYTES || !online);

    useEffect(() => {
        if (mayTakeAWhile) askToNotify().catch(ignore);
    }, [mayTakeAWhile]);

    useEffect(() => {
        const untold: Transfer[] = [];
        const subscriptions = [
            queue.settled.subscribe((transfer) => {
                if (transfer) untold.push(transfer);
                if (transfer?.failure) toasts.failure(transfer.failure);
            }),
            queue.transfers.subscribe((transfers) => {
                if (untold.length === 0 || transfers.some(isActive)) return;
                const settled = untold.splice(0);
                const outcome = describeOutcome(settled);
                // One toast shows at a time, and this one must not push a refusal aside.
                if (settled.every(({ failure }) => !failure)) toasts.success(outcome);
                notifyIfAway(outcome).catch(ignore);
            }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [queue, toasts]);
}
