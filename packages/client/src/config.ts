import { clientConfigSchema, Refusal, type ClientConfig } from '@stowgate/shared';
import { z } from 'zod';

const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const ANSWER_WITHIN_MS = 10_000;

export function requireSecureAddress(address: string): void {
    if (!z.url({ protocol: /^https?$/ }).safeParse(address).success) {
        throw new Refusal('invalid', `"${address}" is not a web address. It should start with https://`);
    }
    const { protocol, hostname } = new URL(address);
    if (protocol !== 'https:' && !LOOPBACK_HOST.test(hostname)) {
        throw new Refusal('invalid', `"${address}" is not secure. Stowgate connects only over HTTPS`);
    }
}

/** A plain request, because Firebase cannot start until this has named the project. */
export async function fetchClientConfig(serverUrl: string): Promise<ClientConfig> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), ANSWER_WITHIN_MS);
    try {
        const response = await fetch(`${serverUrl}/clientConfig`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify({ data: {} }),
            signal: deadline.signal,
        });
        return z.object({ result: clientConfigSchema }).parse(await response.json()).result;
    } catch {
        throw new Refusal('unreachable');
    } finally {
        clearTimeout(timer);
    }
}
