import { z } from 'zod';

import type { User } from '../company';
import { idSchema } from '../core';
import { searchKeysOf, sortKeyOf } from '../files';

const userKindSchema = z.enum(['admins', 'guests', 'locked', 'deactivated', 'noSecondFactor']);
export type UserKind = z.output<typeof userKindSchema>;

export const USER_KIND_LABELS: Record<UserKind, string> = {
    admins: 'Admins',
    guests: 'Guests',
    locked: 'Locked',
    deactivated: 'Deactivated',
    noSecondFactor: 'No second factor',
};

/** What is left out does not narrow the list. A `groupId` of null means no group. */
export const userFilterSchema = z.object({ kind: userKindSchema.optional(), groupId: idSchema.nullish() });
export type UserFilter = z.output<typeof userFilterSchema>;

type UserCondition = [keyof User, '==' | 'in', unknown];
type Named = Pick<User, 'name' | 'loginId' | 'email'>;

const KIND_CONDITIONS: Record<UserKind, UserCondition[]> = {
    admins: [['role', '==', 'admin']],
    guests: [['role', '==', 'guest']],
    locked: [['status', '==', 'locked']],
    deactivated: [['status', '==', 'deactivated']],
    noSecondFactor: [
        ['hasSecondFactor', '==', false],
        ['status', 'in', ['active', 'locked']],
    ],
};

export function userConditions(companyId: string, { kind, groupId }: UserFilter = {}): UserCondition[] {
    const ofGroup: UserCondition[] = groupId === undefined ? [] : [['groupId', '==', groupId]];
    return [['companyId', '==', companyId], ...(kind ? KIND_CONDITIONS[kind] : []), ...ofGroup];
}

/** What a search for a user looks in. */
export function userSearchText({ name, loginId, email }: Named): string {
    return `${name} ${loginId} ${email}`;
}

/** The stored fields by which users are listed and found. */
export function userKeys(user: Named): Required<Pick<User, 'sortKey' | 'searchKeys'>> {
    return { sortKey: sortKeyOf(user.name), searchKeys: searchKeysOf(userSearchText(user)) };
}
