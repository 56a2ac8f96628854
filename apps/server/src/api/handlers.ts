import type { CallAccess, CallInput, CallName, CallOutput } from '@stowgate/shared';

import type { ServerParts } from '../parts';
import type { Caller, Visitor } from './caller';

/** The router has checked the caller and parsed the input by the time that a use case runs. */
export type Handlers = {
    [Name in CallName]: (
        parts: ServerParts,
        caller: CallAccess<Name> extends 'public' ? Visitor : Caller,
        input: CallInput<Name>,
    ) => Promise<CallOutput<Name>>;
};
