import { isActive, isFinished, type Transfer } from '../model/transfer';

export interface QueueSummary {
    active: number;
    paused: number;
    /** Failed, or waiting for their file. */
    stuck: number;
    finished: number;
    /** Of the work in hand, which includes what has been done since the oldest of it was added. */
    bytesDone: number;
    bytesTotal: number;
}

export function summarize(transfers: Transfer[]): QueueSummary {
    const inHand = transfers.filter((transfer) => isActive(transfer) || transfer.state === 'paused');
    const sinceMs = inHand.reduce((earliest, { addedMs }) => Math.min(earliest, addedMs), Infinity);
    const counted = inHand.concat(
        transfers.filter(({ state, endedMs }) => state === 'done' && (endedMs ?? 0) >= sinceMs),
    );
    const active = inHand.filter(isActive).length;
    const finished = transfers.filter(isFinished).length;
    return {
        active,
        finished,
        paused: inHand.length - active,
        stuck: transfers.length - inHand.length - finished,
        bytesDone: counted.reduce((sum, { bytesDone }) => sum + bytesDone, 0),
        bytesTotal: counted.reduce((sum, { bytesTotal }) => sum + bytesTotal, 0),
    };
}

export function fractionOf({ bytesDone, bytesTotal }: { bytesDone: number; bytesTotal: number }): number {
    return bytesTotal === 0 ? 0 : bytesDone / bytesTotal;
}

/** Unfinished transfers keep their place, so that a button never moves from under a finger. The latest to end follow. */
export function inListOrder(transfers: Transfer[]): Transfer[] {
    const finished = transfers.filter(isFinished).sort((one, other) => (other.endedMs ?? 0) - (one.endedMs ?? 0));
    return transfers.filter((transfer) => !isFinished(transfer)).concat(finished);
}
