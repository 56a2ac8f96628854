import { highestRight, RIGHT_LABELS, type FolderAccess, type Group, type Right, type User } from '@stowgate/shared';

/** A user's right on a folder, with every grant that leads to it. */
export interface Reach {
    right: Right;
    why: string;
}

/** `grants` are those of one folder. */
export function reachOf(user: User, grants: FolderAccess[], groups: Group[]): Reach | null {
    const own = grants.filter(({ principalId }) => principalId === user.id || principalId === user.groupId);
    const right = highestRight(own.map((grant) => grant.right));
    if (!right) return null;
    const groupName = groups.find(({ id }) => id === user.groupId)?.name ?? 'their group';
    const reasons = own.map(
        (grant) =>
            `${RIGHT_LABELS[grant.right]} ${grant.principalType === 'user' ? 'by name' : `through ${groupName}`}`,
    );
    return { right, why: reasons.sort().join(' · ') };
}
