import { Refusal } from '@stowgate/shared';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pRetry from 'p-retry';

const LOST_RACE_CODES: unknown[] = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];
const GIVE_UP_AFTER_MS = 20_000;

/** An index that is missing or still being built has the code of a lost race. */
export function lacksIndex(error: unknown): boolean {
    return error instanceof Error && /query requires .*index/.test(error.message);
}

export function metChangedDocument(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}

function lostRace(error: unknown): boolean {
    if (!(error instanceof Error && 'code' in error)) return false;
    // How the emulator reports a transaction that contention ended. The SDK does not retry it.
    if (error.code === GrpcStatus.INVALID_ARGUMENT) return /transaction is invalid or closed/i.test(error.message);
    // What was to be updated has been deleted meanwhile. A missing database has the same code.
    if (error.code === GrpcStatus.NOT_FOUND) return /no (document|entity) to update/i.test(error.message);
    return LOST_RACE_CODES.includes(error.code) && !lacksIndex(error);
}

/**
 * Runs `attempt` again whenever its commit loses a race. The attempt reads without locks and commits with
 * `lastUpdateTime` preconditions or `create`, because plain transactions collapse on a hot document.
 */
export async function retryLostRaces<Result>(attempt: () => Promise<Result>): Promise<Result> {
    try {
        return await pRetry(attempt, {
            retries: Infinity,
            minTimeout: 10,
            maxTimeout: 500,
            randomize: true,
            maxRetryTime: GIVE_UP_AFTER_MS,
            shouldRetry: ({ error }) => lostRace(error),
        });
    } catch (error) {
        if (!lostRace(error)) throw error;
        logger.warn('Gave up on a commit', { cause: String(error) });
        throw new Refusal('busy');
    }
}
