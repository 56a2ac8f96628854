import type { CallName, CallRequest } from '@stowgate/shared';

import { useClient } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';

export type ConsoleCall = <Name extends CallName>(name: Name, input: CallRequest<Name>, done: string) => Promise<void>;

/** Makes a call, and says `done` in a toast once it has worked. */
export function useConsoleCall(): ConsoleCall {
    const client = useClient();
    const toasts = useToasts();
    return async (name, input, done) => {
        await client.call(name, input);
        toasts.success(done);
    };
}
