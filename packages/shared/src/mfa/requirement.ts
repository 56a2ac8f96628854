import type { Policy, User } from '../company';

export function needsSecondFactor({ secondFactor }: Policy, { role }: User): boolean {
    return secondFactor === 'all' || (secondFactor === 'admins' && role === 'admin');
}
