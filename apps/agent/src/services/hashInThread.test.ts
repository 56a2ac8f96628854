import { createHash } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { hashInThread } from './hashInThread';

vi.mock('../terminal/output');

const someBytes = (): Uint8Array => Uint8Array.of(1, 2, 3);
const hashed = { bytes: someBytes(), digest: createHash('sha256').update(someBytes()).digest('hex') };

test('a thread that dies refuses all that it was given, and a new one takes its place', async () => {
    expect(await hashInThread(someBytes())).toEqual(hashed);

    const fatal = { buffer: new ArrayBuffer(1) } as Uint8Array;
    const refused = { status: 'rejected', reason: { code: 'internal' } };
    expect(await Promise.allSettled([fatal, someBytes()].map(hashInThread))).toMatchObject([refused, refused]);

    expect(await vi.waitFor(() => hashInThread(someBytes()), 30_000)).toEqual(hashed);
});
