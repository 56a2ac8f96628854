import type { ServerParts } from '../../../parts';

export function sweepReports(_parts: ServerParts): Promise<void> {
    return Promise.resolve();
}
