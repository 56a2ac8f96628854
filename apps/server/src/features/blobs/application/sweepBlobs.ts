import type { ServerParts } from '../../../parts';

export function sweepBlobs(_parts: ServerParts): Promise<void> {
    return Promise.resolve();
}
