import type { ServerParts } from '../../../parts';

export function sweepLinks(_parts: ServerParts): Promise<void> {
    return Promise.resolve();
}
