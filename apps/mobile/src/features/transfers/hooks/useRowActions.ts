import { Refusal } from '@stowgate/shared';

import { useAction } from '../../../app/state/useAction';
import { downloadedFiles } from '../../../services/downloadedFiles';
import { pickDocuments } from '../../../services/pickers';
import type { Transfer } from '../model/transfer';
import { useQueue } from '../state/transfers';

type OnTransfer = (transfer: Transfer) => void;

export interface RowActions extends Record<'pause' | 'resume' | 'cancel' | 'chooseFile' | 'downloadAgain', OnTransfer> {
    /** Absent in a browser, which keeps a finished download itself. */
    handOver?: (way: 'open' | 'share', transfer: Transfer) => void;
}

export function useRowActions(): RowActions {
    const queue = useQueue();
    const handOver = useAction(async (way: 'open' | 'share', transfer: Transfer) =>
        downloadedFiles.handOver?.[way](transfer),
    );
    const chooseFile = useAction(async ({ id, name }: Transfer) => {
        const picks = await pickDocuments();
        queue.supply(id, picks);
        if (picks.length > 0 && picks.every((pick) => pick.name !== name)) {
            throw new Refusal('invalid', `To go on with this upload, choose "${name}"`);
        }
    });
    return {
        pause: ({ id }) => queue.pause([id]),
        resume: ({ id }) => queue.resume([id]),
        cancel: ({ id }) => queue.cancel([id]),
        chooseFile: chooseFile.run,
        downloadAgain: (transfer) => queue.add([transfer]),
        handOver: downloadedFiles.handOver && handOver.run,
    };
}
