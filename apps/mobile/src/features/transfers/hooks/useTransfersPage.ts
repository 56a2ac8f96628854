import { countOf, type UnfinishedUpload } from '@stowgate/shared';
import { useMemo, useState } from 'react';

import { useOnline } from '../../../app/state/services';
import { downloadedFiles } from '../../../services/downloadedFiles';
import { inListOrder, type QueueSummary } from '../domain/summary';
import { hasLocalCopy, type Transfer } from '../model/transfer';
import { useQueue } from '../state/transfers';
import { useQueueState } from './useQueueState';
import { useRowActions, type RowActions } from './useRowActions';
import { useUnfinishedUploads, type UnfinishedUploads } from './useUnfinishedUploads';

export type QueueActions = Record<'pauseAll' | 'resumeAll' | 'cancelAll' | 'clearFinished', () => void>;

interface Question {
    title: string;
    subject: string;
    consequence: string;
    confirmLabel: string;
    onConfirm: () => Promise<unknown>;
}

interface TransfersPageModel {
    transfers: Transfer[];
    summary: QueueSummary;
    online: boolean;
    rowActions: RowActions;
    queueActions: QueueActions;
    elsewhere: Omit<UnfinishedUploads, 'cancel'> & { cancel: (uploads: UnfinishedUpload[]) => void };
    question: Question | null;
    closeQuestion: () => void;
}

export function useTransfersPage(): TransfersPageModel {
    const queue = useQueue();
    const { transfers, summary } = useQueueState();
    const unfinished = useUnfinishedUploads();
    const [question, setQuestion] = useState<Question | null>(null);
    const allIds = (): string[] => transfers.map(({ id }) => id);

    function cancelAll(): void {
        setQuestion({
            title: 'Cancel all transfers?',
            subject: countOf(transfers.length - summary.finished, 'unfinished transfer'),
            consequence: 'What they have moved so far is discarded. Your own files stay as they are.',
            confirmLabel: 'Cancel transfers',
            onConfirm: async () => queue.cancel(allIds()),
        });
    }

    function clearFinished(): void {
        const copies = downloadedFiles.handOver ? transfers.filter(hasLocalCopy).length : 0;
        if (copies === 0) return queue.clearFinished();
        setQuestion({
            title: 'Clear finished transfers?',
            subject: countOf(copies, 'downloaded file'),
            consequence: 'The copies in this app are removed. Copies that you saved or shared elsewhere stay.',
            confirmLabel: 'Clear',
            onConfirm: async () => queue.clearFinished(),
        });
    }

    function cancelElsewhere(uploads: UnfinishedUpload[]): void {
        const only = uploads.length === 1 ? uploads[0] : undefined;
        setQuestion({
            title: only ? 'Cancel this upload?' : 'Cancel these uploads?',
            subject: only?.name ?? countOf(uploads.length, 'upload'),
            consequence: 'What has been sent is discarded, and the reserved space is yours again.',
            confirmLabel: only ? 'Cancel upload' : 'Cancel uploads',
            onConfirm: () => unfinished.cancel(uploads),
        });
    }

    return {
        transfers: useMemo(() => inListOrder(transfers), [transfers]),
        summary,
        online: useOnline(),
        rowActions: useRowActions(),
        queueActions: {
            pauseAll: () => queue.pause(allIds()),
            resumeAll: () => queue.resume(allIds()),
            cancelAll,
            clearFinished,
        },
        elsewhere: { ...unfinished, cancel: cancelElsewhere },
        question,
        closeQuestion: () => setQuestion(null),
    };
}
