import type { CallName, CallOutput, CallRequest, Refusal } from '@stowgate/shared';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { asRefusal } from './errors';
import { useClient, useOnline } from './services';

/** How long a search waits for the next key before it asks. */
export const TYPING_PAUSE_MS = 250;

export interface Answer<Output> {
    /** Null until the server has answered this input. */
    answer: Output | null;
    error: Refusal | null;
    retry: () => void;
}

/** What a read-only callable says. It is asked again when the input changes or the network returns. */
export function useAnswer<Name extends CallName>(
    name: Name,
    input: CallRequest<Name> | null,
): Answer<CallOutput<Name>> {
    const client = useClient();
    const online = useOnline();
    const key = JSON.stringify([name, input]);
    const [result, setResult] = useState<{ key: string; answer?: CallOutput<Name>; error?: Refusal } | null>(null);
    const [attempt, setAttempt] = useState(0);
    const retry = useCallback(() => setAttempt((count) => count + 1), []);
    const current = result?.key === key ? result : null;

    const ask = useEffectEvent((): (() => void) | undefined => {
        if (input === null || (!online && current?.answer)) return undefined;
        let wanted = true;
        client.call(name, input).then(
            (answer) => wanted && setResult({ key, answer }),
            (error: unknown) => wanted && setResult({ key, error: asRefusal(error) }),
        );
        return () => void (wanted = false);
    });
    useEffect(() => ask(), [key, online, attempt]);

    return { answer: current?.answer ?? null, error: current?.error ?? null, retry };
}
