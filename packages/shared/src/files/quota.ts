import type { User } from '../company';
import { Refusal } from '../core';
import { formatSize } from '../wording';

export function freeBytes(user: Pick<User, 'quotaBytes' | 'usedBytes' | 'reservedBytes'>): number {
    return Math.max(user.quotaBytes - user.usedBytes - user.reservedBytes, 0);
}

/** `ownerName` is given where the space that is short is not the caller's own. */
export function notEnoughSpace(free: number, ownerName?: string): Refusal {
    const whose = ownerName === undefined ? '' : ` for ${ownerName}`;
    return new Refusal('quota_exceeded', `Not enough space: ${formatSize(free)} free${whose}`);
}
