import type { PageRefusal } from '../protocol';

/** The server's own refusal. Any other failure, a hotel's sign-in page included, is a matter of the network. */
export class Refused extends Error {
    constructor(
        readonly status: number,
        readonly refusal: PageRefusal,
    ) {
        super(`${refusal.heading}. ${refusal.advice}`);
    }
}

export async function ask(path: string, request: RequestInit): Promise<Response> {
    const response = await fetch(`${path}?reply=json`, request);
    if (response.ok) return response;
    const refusal = (await response.json()) as PageRefusal;
    throw refusal.heading ? new Refused(response.status, refusal) : new Error(`HTTP ${response.status}`);
}
