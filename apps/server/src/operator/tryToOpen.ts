import type { Sealed } from '@stowgate/shared';

import type { Keyring } from '../infrastructure/keyring';

/** Null if the secret's master key is missing or wrong. */
export function tryToOpen(keys: Keyring, sealed: Sealed, context: string): Buffer | null {
    try {
        return keys.open(sealed, context);
    } catch {
        return null;
    }
}
