import { calls, parseOrRefuse, Refusal, type CallName } from '@stowgate/shared';
import type { CallableRequest } from 'firebase-functions/https';

import type { ServerParts } from '../parts';
import { callerAddress } from './address';
import { checkCaller, type Visitor } from './caller';
import { callableError, refusalFor } from './errors';
import type { Handlers } from './handlers';

type AnyHandler = (parts: ServerParts, caller: Visitor, input: unknown) => Promise<unknown>;

function isCallName(name: string): name is CallName {
    return Object.hasOwn(calls, name);
}

/** Serves every callable from one function, by path, so that cold starts are rare. */
export async function routeCall(
    parts: ServerParts,
    handlers: Partial<Handlers>,
    request: CallableRequest<unknown>,
): Promise<unknown> {
    const name = request.rawRequest.path.split('/').at(-1) ?? '';
    try {
        if (!isCallName(name)) throw new Refusal('not_found', 'There is no such call');
        const { access, input } = calls[name];
        const ip = callerAddress(request.rawRequest, parts.settings.proxyHops);
        const caller = access === 'public' ? { ip } : await checkCaller(parts, request.auth?.token, ip, access);
        const output = await (handlers[name] as AnyHandler)(parts, caller, parseOrRefuse(input, request.data ?? {}));
        // The callable protocol would send a Date as an empty object.
        return JSON.parse(JSON.stringify(output ?? null));
    } catch (error) {
        throw callableError(refusalFor(error, name));
    }
}
