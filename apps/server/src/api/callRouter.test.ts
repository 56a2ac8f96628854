import { calls, MINUTE_MS } from '@stowgate/shared';
import { expect, onTestFinished, test, vi } from 'vitest';

import { callRouter, SIGNED_OUT_CALLS_PER_MINUTE } from './callRouter';

test('a flood closes every signed-out call to its own address, for a minute, and no other call', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const route = callRouter({ settings: { proxyHops: 1 } }, { clientConfig: async () => 'served' });
    const call = (name: string, from: string) =>
        route({ rawRequest: { path: `/${name}`, headers: { 'x-forwarded-for': from } } }).catch(
            ({ details }) => details.code,
        );

    for (let count = 0; count < SIGNED_OUT_CALLS_PER_MINUTE; count += 1) {
        expect(await call('clientConfig', `forged-${count}, 2001:db8::${count}`)).toBe('served');
    }
    for (const [name, { access }] of Object.entries(calls)) {
        expect(await call(name, '2001:db8::1'), name).toBe(access === 'public' ? 'throttled' : 'signed_out');
    }
    expect(await call('clientConfig', '203.0.113.9')).toBe('served');
    vi.advanceTimersByTime(MINUTE_MS);
    expect(await call('clientConfig', '2001:db8::1')).toBe('served');
});
