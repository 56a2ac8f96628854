import { calls, parseOrRefuse, Refusal, type Access, type CallName } from '@stowgate/shared';
import type { CallableRequest } from 'firebase-functions/https';

import type { ServerParts } from '../parts';
import { callerAddress } from './address';
import { checkCaller, type Visitor } from './caller';
import { callableError, refusalFor } from './errors';
import type { Handlers } from './handlers';
import { limitEachAddress } from './rateLimit';

/** Room for a thousand people behind one address to open the app and sign in, with a code, in the same minute. */
export const SIGNED_OUT_CALLS_PER_MINUTE = 5_000;

type AnyHandler = (parts: ServerParts, caller: Visitor, input: unknown) => Promise<unknown>;

function isCallName(name: string): name is CallName {
    return Object.hasOwn(calls, name);
}

/** Serves every callable from one function, by path, so that cold starts are rare. */
export function callRouter(
    parts: ServerParts,
    handlers: Handlers,
): (request: CallableRequest<unknown>) => Promise<unknown> {
    const limitVisitors = limitEachAddress(parts.settings, SIGNED_OUT_CALLS_PER_MINUTE, () => new Refusal('throttled'));

    async function admit({ rawRequest, auth }: CallableRequest<unknown>, access: Access): Promise<Visitor> {
        const ip = callerAddress(rawRequest, parts.settings.proxyHops);
        if (access !== 'public') return checkCaller(parts, auth?.token, ip, access);
        await limitVisitors(rawRequest);
        return { ip };
    }

    return async (request) => {
        const name = request.rawRequest.path.split('/').at(-1) ?? '';
        try {
            if (!isCallName(name)) throw new Refusal('not_found', 'There is no such call');
            const { access, input } = calls[name];
            const caller = await admit(request, access);
            const handler = handlers[name] as AnyHandler;
            const output = await handler(parts, caller, parseOrRefuse(input, request.data ?? {}));
            // The callable protocol would send a Date as an empty object.
            return JSON.parse(JSON.stringify(output ?? null));
        } catch (error) {
            throw callableError(refusalFor(error, name));
        }
    };
}
