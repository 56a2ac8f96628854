import { MINUTE_MS, type ShareLink } from '@stowgate/shared';

const MAX_WRONG_PASSWORDS = 5;
const COUNTED_FOR_MS = 10 * MINUTE_MS;
const BLOCKED_FOR_MS = 15 * MINUTE_MS;

type Tries = Pick<ShareLink, 'wrongPasswordsAt' | 'blockedUntil'>;

export function afterWrongPassword({ wrongPasswordsAt }: Tries, now: Date): Tries {
    const recent = [...wrongPasswordsAt.filter((at) => now.getTime() - at.getTime() <= COUNTED_FOR_MS), now];
    return recent.length < MAX_WRONG_PASSWORDS
        ? { wrongPasswordsAt: recent, blockedUntil: null }
        : { wrongPasswordsAt: [], blockedUntil: new Date(now.getTime() + BLOCKED_FOR_MS) };
}
