import { CHUNK_BYTES, joinBytes, nothing, packParcel } from '@stowgate/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createConnectivity } from '../connectivity';
import { createBlobRequests } from './blobRequests';
import { createLineSlots } from './slots';

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;
const NEVER = 24 * 60 * MINUTE_MS;
const CHUNK = new Uint8Array(CHUNK_BYTES);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function after(ms: number, signal?: AbortSignal) {
    return new Promise((resolve, reject) => {
        setTimeout(resolve, ms);
        if (signal) signal.onabort = reject;
    });
}

/** How a request ended, and in which minute. */
async function outcomeOf(request: Promise<unknown>) {
    const startedAt = Date.now();
    const ended = (how: string) => [how, Math.ceil((Date.now() - startedAt) / MINUTE_MS)];
    const outcome = request.then(
        () => ended('done'),
        (error) => ended(error.code),
    );
    await vi.advanceTimersByTimeAsync(70 * MINUTE_MS);
    return outcome;
}

function line({ probe = () => Promise.resolve() } = {}) {
    const connectivity = createConnectivity(probe);
    const client = { connectivity, config: { blobsUrl: '' }, session: { authorized: (request) => request('token') } };
    const platform = {};
    const requests = createBlobRequests(client, platform);
    return {
        connectivity,
        send(takesMs: number) {
            platform.fetch = (_url, { signal }) => after(takesMs, signal).then(() => Response.json({ result: {} }));
            return outcomeOf(requests.forResult({ method: 'PUT', path: '/chunk', bytes: CHUNK }, nothing));
        },
        /** A reply that comes a byte at a time, after each of the gaps. */
        receive(gapsMs: number[]) {
            platform.fetch = async (_url, { signal }) => {
                async function* trickle() {
                    yield joinBytes(packParcel([]));
                    for (const gapMs of gapsMs) yield after(gapMs, signal).then(() => new Uint8Array(1));
                }
                return { status: 200, body: ReadableStream.from(trickle()) };
            };
            return outcomeOf(requests.forParcel({ method: 'GET', path: '/chunk' }, 1000));
        },
    };
}

test('a chunk may take most of an hour to send while the server answers', async () => {
    expect(await line().send(50 * MINUTE_MS)).toEqual(['done', 50]);
});

test('a send that hangs on a fast line is given up, and the next try has all the time again', async () => {
    const { send } = line();
    await send(SECOND_MS);
    expect(await send(NEVER)).toEqual(['unreachable', 2]);
    expect(await send(30 * MINUTE_MS)).toEqual(['done', 30]);
});

test('a send is given up once the server stops answering probes, but not for one lost probe', async () => {
    const gone = line({ probe: () => Promise.reject(new Error('No network')) });
    expect(await gone.send(NEVER)).toEqual(['unreachable', 1]);
    expect(gone.connectivity.get()).toBe(false);

    const crowded = line({ probe: vi.fn().mockRejectedValueOnce(new Error('No answer')).mockResolvedValue({}) });
    expect(await crowded.send(10 * MINUTE_MS)).toEqual(['done', 10]);
});

test('a reply may trickle for as long as it likes, but not fall silent', async () => {
    expect(await line().receive(Array(100).fill(40 * SECOND_MS))).toEqual(['done', 67]);
    expect(await line().receive([SECOND_MS, NEVER])).toEqual(['unreachable', 2]);
});

test('a slow line takes one request at a time, until it is fast again', async () => {
    const inFlight = createLineSlots(4);
    const alongside = [];
    let running = 0;
    const request = (takesMs: number) =>
        inFlight(async () => {
            alongside.push((running += 1));
            await after(takesMs);
            running -= 1;
        });
    await outcomeOf(Promise.all([5, 6, 7, 8, 2, 2].map((minutes) => request(minutes * MINUTE_MS))));
    expect(alongside.splice(0)).toEqual([1, 2, 3, 4, 1, 1]);
    await outcomeOf(Promise.all(Array(5).fill(SECOND_MS).map(request)));
    expect(alongside).toEqual([1, 1, 2, 3, 4]);
});
