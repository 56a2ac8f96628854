import type { ServerParts } from '../../../parts';

export function sweepFiles(_parts: ServerParts): Promise<void> {
    return Promise.resolve();
}
