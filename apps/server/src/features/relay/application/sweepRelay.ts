import type { ServerParts } from '../../../parts';

export function sweepRelay(_parts: ServerParts): Promise<void> {
    return Promise.resolve();
}
