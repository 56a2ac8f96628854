import { useState } from 'react';

import { asRefusal } from './errors';
import { useToasts } from './toasts';

export interface Action<Args extends unknown[] = []> {
    run: (...args: Args) => void;
    busy: boolean;
}

/** Work behind a button: busy while it runs, and a failure is shown in a toast unless `onFailure` shows it. */
export function useAction<Args extends unknown[]>(
    work: (...args: Args) => Promise<unknown>,
    onFailure?: (message: string) => void,
): Action<Args> {
    const toasts = useToasts();
    const [busy, setBusy] = useState(false);
    function run(...args: Args): void {
        setBusy(true);
        work(...args)
            .catch((error: unknown) => (onFailure ?? toasts.failure)(asRefusal(error).message))
            .finally(() => setBusy(false));
    }
    return { run, busy };
}
