import { formatDateTime } from '../wording';
import type { PcSession } from './documents';

export const HEARTBEAT_MS = 60_000;
export const PC_SILENCE_MS = 150_000;

export const REMOTE_ACCESS_OFF = 'Your company has turned off remote PC access';

export function isPcOnline(pc: PcSession, now: Date): boolean {
    return pc.online && now.getTime() - pc.lastSeenAt.getTime() < PC_SILENCE_MS;
}

export function offlineSince(pc: Pick<PcSession, 'lastSeenAt'>): string {
    return `PC is offline since ${formatDateTime(pc.lastSeenAt)}`;
}
