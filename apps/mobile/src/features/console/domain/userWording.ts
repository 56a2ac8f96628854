import { accountBar, formatSize, USER_STATUS_LABELS, type Group, type Role, type User } from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';
import type { PillProps } from '../../../components/Pill';
import type { Tone } from '../../../styles/tokens';

export const ROLE_TILES: Record<Role, { icon: IconName; tone: Tone }> = {
    user: { icon: 'account-outline', tone: 'brand' },
    admin: { icon: 'shield-account-outline', tone: 'accent' },
    guest: { icon: 'account-clock-outline', tone: 'warning' },
};

const STATUS_TONES: Record<User['status'], Tone> = { active: 'success', locked: 'danger', deactivated: 'neutral' };

export function standingOf(user: User, now: Date): PillProps {
    if (user.status === 'active' && accountBar(user, now)) return { label: 'Access ended', tone: 'warning' };
    return { label: USER_STATUS_LABELS[user.status], tone: STATUS_TONES[user.status] };
}

export function spaceOf({ usedBytes, quotaBytes }: User): string {
    return `${formatSize(usedBytes)} of ${formatSize(quotaBytes)}`;
}

export function permissionsOf(group: Group | undefined): string {
    if (group?.canCreateLink) return group.canCreateFolder ? 'Can create links and folders' : 'Can create links';
    return group?.canCreateFolder ? 'Can create folders' : 'Cannot create links, or folders in shared folders';
}
