import { HEARTBEAT_MS } from '@stowgate/shared';
import { afterEach, expect, test, vi } from 'vitest';

import { startHeartbeat } from './heartbeat';

vi.mock('@stowgate/client/live', () => ({ writePresence: async (client) => client.written() }));
afterEach(() => vi.useRealTimers());

const PC = { deviceId: 'pc', relayChannel: 'run', online: true };

test.each([
    ['keeps a connection on which it hears its beats', true, []],
    ['gives up a connection that takes its beats but has gone deaf', false, ['unreachable']],
])('%s', async (_, hears, expected) => {
    vi.useFakeTimers();
    let watcher;
    const client = {
        watchDocument: (_name, _id, given) => ((watcher = given), () => undefined),
        written: () => hears && watcher.next(PC),
    };
    const failures = [];
    const stop = startHeartbeat(client, PC, ({ code }) => (failures.push(code), stop()));
    await vi.advanceTimersByTimeAsync(3 * HEARTBEAT_MS);
    expect(failures).toEqual(expected);
});
