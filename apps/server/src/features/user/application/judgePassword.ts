import type { Credential } from '@stowgate/shared';

import { hashPassword, passwordMatches } from '../../../infrastructure/passwordHash';

/** `alreadyChanged` is a change sent again because its reply was lost. */
export type PasswordVerdict = 'right' | 'wrong' | 'alreadyChanged';

export async function judgePassword(
    credential: Credential | undefined,
    { password, newPassword }: { password: string; newPassword?: string },
): Promise<PasswordVerdict> {
    const [current, previous] = credential?.hashes ?? [];
    if (await matches(current, password)) return 'right';
    if (newPassword === undefined) return 'wrong';
    return (await matches(previous, password)) && (await matches(current, newPassword)) ? 'alreadyChanged' : 'wrong';
}

/** Takes as long when there is no hash, so that time does not tell which accounts exist. */
async function matches(storedHash: string | undefined, password: string): Promise<boolean> {
    if (storedHash) return passwordMatches(storedHash, password);
    await hashPassword(password);
    return false;
}
