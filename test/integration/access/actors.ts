/**
 * The columns of both tables. The owner has a My Box, and a shared folder that is also granted to their group and to
 * the guest. The colleague and the admins hold no grant.
 */
export const ACTORS = [
    'owner',
    'colleague',
    'groupMember',
    'guest',
    'admin',
    'otherAdmin',
    'lockedUser',
    'revokedDevice',
    'signedOut',
] as const;
export type Actor = (typeof ACTORS)[number];

export const SIGNED_IN: Actor[] = ['owner', 'colleague', 'groupMember', 'guest', 'admin', 'otherAdmin'];
export const EMPLOYEES: Actor[] = ['owner', 'colleague', 'groupMember', 'admin', 'otherAdmin'];
