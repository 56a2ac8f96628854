import {
    ROLE_LABELS,
    USER_STATUS_LABELS,
    type FolderMember,
    type Group,
    type Right,
    type User,
} from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../styles/tokens';
import { searched } from './lists';
import { ROLE_TILES } from './userWording';

/** A user or a group, as a shared folder's member list shows it. */
export interface Principal {
    id: string;
    type: FolderMember['principalType'];
    name: string;
    detail: string;
    icon: IconName;
    tone: Tone;
    hasLeft: boolean;
}

/** What the admin did to each member, by id. Null is a removal. */
type MemberChanges = Record<string, FolderMember | null>;

export function principalsOf(groups: Group[], users: User[]): Principal[] {
    return [...groups.map(groupPrincipal), ...users.map(userPrincipal)];
}

function groupPrincipal({ id, name }: Group): Principal {
    return { id, name, type: 'group', detail: 'Group', icon: 'account-group-outline', tone: 'accent', hasLeft: false };
}

function userPrincipal({ id, name, loginId, role, status }: User): Principal {
    const detail = [loginId, role === 'guest' && ROLE_LABELS.guest, status !== 'active' && USER_STATUS_LABELS[status]];
    const hasLeft = status === 'deactivated';
    return { id, name, type: 'user', detail: detail.filter(Boolean).join(' · '), ...ROLE_TILES[role], hasLeft };
}

export function idsOf(type: Principal['type'], members: FolderMember[]): string[] {
    return members.flatMap(({ principalType, principalId }) => (principalType === type ? principalId : []));
}

export function changesGiving(whom: Principal[], right: Right | null): MemberChanges {
    return Object.fromEntries(
        whom.map(({ id, type }) => [id, right && { principalType: type, principalId: id, right }]),
    );
}

/** Changes are laid over the live list, so saving never brings back a member whom another admin has just removed. */
export function membersAfter(stored: FolderMember[], changes: MemberChanges): FolderMember[] {
    const untouched = stored.filter(({ principalId }) => !(principalId in changes));
    return [...untouched, ...Object.values(changes).filter((member) => member !== null)];
}

export function matchingPrincipals(principals: Principal[], search: string): Principal[] {
    return searched(principals, search, ({ name, detail }) => `${name} ${detail}`);
}
