import { randomBytes } from 'node:crypto';

import { Refusal } from '@stowgate/shared';

import { persist } from './clients';
import type { Report } from './report';

const GONE = 410;
const PASSING_STATUSES = [429, 502, 503];

/** Gives undefined if the link or the grant is used up. */
async function ask<Result>(url: URL, init: RequestInit, read: (response: Response) => Promise<Result>) {
    const broken = () => Promise.reject(new Refusal('unreachable'));
    const response = await fetch(url, init).catch(broken);
    if (response.ok) return read(response).catch(broken);
    const text = await response.text().catch(broken);
    if (PASSING_STATUSES.includes(response.status)) return broken();
    if (response.status !== GONE) throw new Error(`A link answered ${response.status}: ${text}`);
    return undefined;
}

/** Presses Download on one page until there is an answer, and gives the grant's address, if any. */
export function pressDownload(report: Report, linkUrl: string) {
    const form = { method: 'POST', body: new URLSearchParams({ press: randomBytes(16).toString('hex') }) };
    const grantIn = async (response: Response) => new URL((await response.json()).grantPath, linkUrl);
    return persist(report, () => ask(new URL(`${linkUrl}?reply=json`), form, grantIn));
}

/** Resumes as `curl -C -` does. A grant pays for bytes that the network loses, so it can run out before the end. */
export async function fetchGrant(report: Report, grant: URL) {
    const pieces: Uint8Array[] = [];
    let tries = 0;
    const isWhole = await persist(report, () => {
        tries += 1;
        const headers = { range: `bytes=${Buffer.concat(pieces).length}-` };
        return ask(grant, { headers }, async ({ body }) => {
            for await (const piece of body) pieces.push(piece);
            return true;
        });
    });
    return { bytes: Buffer.concat(pieces), isWhole, tries };
}
