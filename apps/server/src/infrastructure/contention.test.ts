import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { retryLostRaces } from './contention';

const failedPrecondition = (message: string) =>
    Object.assign(new Error(message), { code: GrpcStatus.FAILED_PRECONDITION });

test('a lost race is tried again, but a missing index comes out at once, to be logged', async () => {
    const missingIndex = failedPrecondition('The query requires an index. That index is currently building');
    const attempt = vi
        .fn()
        .mockRejectedValueOnce(failedPrecondition('the stored version does not match the required base version'))
        .mockRejectedValueOnce(missingIndex);
    await expect(retryLostRaces(attempt)).rejects.toBe(missingIndex);
});

test('a transaction that contention closed is tried again, but no other invalid argument is', async () => {
    const invalid = (message: string) => Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
    const tooBig = invalid('Transaction too big. Decrease transaction size.');
    const attempt = vi
        .fn()
        .mockRejectedValueOnce(invalid('Transaction is invalid or closed.'))
        .mockRejectedValueOnce(tooBig);
    await expect(retryLostRaces(attempt)).rejects.toBe(tooBig);
});
