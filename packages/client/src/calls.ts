import {
    CALL_TIMEOUT_MS,
    calls,
    Refusal,
    refusalDetailsSchema,
    type CallName,
    type CallOutput,
    type CallRequest,
} from '@stowgate/shared';
import { FunctionsError, httpsCallableFromURL, type Functions } from 'firebase/functions';

import type { Connectivity } from './connectivity';

/** Rejects only with a Refusal. */
export type Call = <Name extends CallName>(name: Name, input: CallRequest<Name>) => Promise<CallOutput<Name>>;

export function unreadableAnswer(): Refusal {
    return new Refusal('internal', 'The server gave an answer that this version cannot read');
}

export function createBareCall(functions: Functions, serverUrl: string, connectivity: Connectivity): Call {
    return async <Name extends CallName>(name: Name, input: CallRequest<Name>) => {
        const callable = httpsCallableFromURL(functions, `${serverUrl}/${name}`, { timeout: CALL_TIMEOUT_MS });
        // The SDK would send a missing optional field as null.
        const reply = await callable(JSON.parse(JSON.stringify(input))).catch(async (error: unknown) => {
            throw await refusalOf(error, connectivity);
        });
        connectivity.report(true);
        const output = calls[name].output.safeParse(reply.data ?? undefined);
        if (!output.success) throw unreadableAnswer();
        return output.data as CallOutput<Name>;
    };
}

/** Only an answer that carries our own details is believed: a captive portal's 403 is not a refusal of ours. */
async function refusalOf(error: unknown, connectivity: Connectivity): Promise<Refusal> {
    const { code, details } = error instanceof FunctionsError ? error : { code: null, details: null };
    const ours = refusalDetailsSchema.safeParse(details);
    if (code === 'functions/deadline-exceeded' && !ours.success) {
        void connectivity.check();
        return new Refusal('timeout');
    }
    if (code === 'functions/unauthenticated' && !ours.success) {
        // Firebase itself turns away a bad token with no details, just as a portal would. A probe tells them apart.
        await connectivity.check();
        return new Refusal(connectivity.get() ? 'signed_out' : 'unreachable');
    }
    connectivity.report(ours.success);
    return ours.success ? Refusal.from(ours.data) : new Refusal('unreachable');
}
