import { isRefusal, Refusal, type RefusalStatus } from '@stowgate/shared';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const CALLABLE_CODES: Record<RefusalStatus, FunctionsErrorCode> = {
    400: 'invalid-argument',
    401: 'unauthenticated',
    403: 'permission-denied',
    404: 'not-found',
    409: 'aborted',
    429: 'resource-exhausted',
    499: 'cancelled',
    500: 'internal',
    503: 'unavailable',
    504: 'deadline-exceeded',
};

/** What the caller is told. An unexpected error is logged, and its text stays on the server. */
export function refusalFor(error: unknown, endpoint: string): Refusal {
    if (isRefusal(error)) return error;
    logger.error('Unexpected error', { endpoint, cause: error instanceof Error ? error.stack : String(error) });
    return new Refusal('internal');
}

export function callableError(refusal: Refusal): HttpsError {
    return new HttpsError(CALLABLE_CODES[refusal.status], refusal.message, refusal.details);
}
