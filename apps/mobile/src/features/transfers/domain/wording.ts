import { countOf, formatDateTime, formatSize } from '@stowgate/shared';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Job, Transfer } from '../model/transfer';
import type { QueueSummary } from './summary';

const DOWNLOAD = { noun: 'Download', doing: 'Downloading', done: 'Downloaded' };

const WORDS: Record<Job['kind'], typeof DOWNLOAD> = {
    upload: { noun: 'Upload', doing: 'Uploading', done: 'Uploaded' },
    copy: { noun: 'Copy', doing: 'Copying', done: 'Copied' },
    download: DOWNLOAD,
    pcDownload: DOWNLOAD,
};

const joined = (parts: (string | false)[]): string => parts.filter(Boolean).join(' · ');

export function amountOf({ bytesDone, bytesTotal }: { bytesDone: number; bytesTotal: number }): string {
    return bytesDone === 0 ? formatSize(bytesTotal) : `${formatSize(bytesDone)} of ${formatSize(bytesTotal)}`;
}

export function describeTransfer(transfer: Transfer, online: boolean): string {
    const { noun, doing, done } = WORDS[transfer.job.kind];
    const { state, bytesDone, bytesTotal, endedMs } = transfer;
    const ended = endedMs !== null && formatDateTime(new Date(endedMs));
    switch (state) {
        case 'queued':
        case 'running':
            if (!online) return joined(['Waiting for a connection', amountOf(transfer)]);
            return joined([state === 'running' ? doing : bytesDone === 0 && noun, amountOf(transfer)]);
        case 'paused':
            return amountOf(transfer);
        case 'needsFile':
            return transfer.failure ?? joined([amountOf(transfer), 'Choose the file again to go on']);
        case 'failed':
            return transfer.failure ?? '';
        case 'done':
            return joined([`${done} ${formatSize(bytesTotal)}`, ended]);
        case 'cancelled':
            return joined([formatSize(bytesTotal), ended]);
    }
}

export function describePace({ bytesPerSecond, bytesDone, bytesTotal }: Transfer): string {
    if (bytesPerSecond === null) return 'Estimating time left';
    const leftMs = Math.max((bytesTotal - bytesDone) / bytesPerSecond, 1) * 1000;
    return joined([`${formatSize(bytesPerSecond)}/s`, `${formatDistanceStrict(0, leftMs)} left`]);
}

export function describeQueue({ active, paused, stuck, finished }: QueueSummary): string {
    const parts = [
        active > 0 && countOf(active, 'in progress', 'in progress'),
        paused > 0 && countOf(paused, 'paused', 'paused'),
        stuck > 0 && countOf(stuck, 'needs attention', 'need attention'),
    ];
    return joined(parts) || (finished > 0 ? 'All finished' : 'Nothing in progress');
}

/** Names no file, because a notification shows on a locked screen. */
export function describeOutcome(settled: Transfer[]): string {
    const failed = settled.filter(({ state }) => state !== 'done').length;
    if (failed > 0) return `${countOf(failed, 'transfer')} failed`;
    const [verb, ...otherVerbs] = new Set(settled.map(({ job }) => WORDS[job.kind].done));
    return `${otherVerbs.length === 0 ? verb : 'Transferred'} ${countOf(settled.length, 'file')}`;
}
