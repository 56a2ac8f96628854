import {
    calls,
    Refusal,
    refusalDetailsSchema,
    type CallName,
    type CallOutput,
    type CallRequest,
} from '@stowgate/shared';
import { z } from 'zod';

const QUOTED_CHARS = 300;

type HeaderFields = Record<string, string>;

const refusedCallSchema = z.object({ error: z.object({ details: refusalDetailsSchema }) });

/** A deployment as a client sees it, over HTTP alone. */
export class LiveService {
    /** Sent with every call, once signed in. */
    authorization: HeaderFields = {};

    constructor(private readonly serverUrl: string) {}

    async call<Name extends CallName>(
        name: Name,
        data: CallRequest<Name>,
        headers: HeaderFields = {},
    ): Promise<CallOutput<Name>> {
        const reply = await postJson(`${this.serverUrl}/${name}`, { data }, { ...this.authorization, ...headers });
        const { result } = z.object({ result: z.unknown() }).parse(reply);
        return calls[name].output.parse(result ?? undefined) as CallOutput<Name>;
    }
}

export async function postJson(url: string, body: object, headers: HeaderFields = {}): Promise<unknown> {
    const response = await fetchOk(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify(body),
    });
    return response.json();
}

export async function fetchOk(url: string, request: RequestInit): Promise<Response> {
    const response = await fetch(url, request);
    if (response.ok) return response;
    const text = await response.clone().text();
    const refused = refusedCallSchema.safeParse(await response.json().catch(() => null));
    if (refused.success) throw Refusal.from(refused.data.error.details);
    const quoted = JSON.stringify(text.slice(0, QUOTED_CHARS));
    throw new Error(`${new URL(url).host} answered ${response.status} ${quoted}`);
}
