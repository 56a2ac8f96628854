import { formatDate, formatDateTime, MINUTE_MS, ROLE_LABELS, type Device, type User } from '@stowgate/shared';
import { compareDesc } from 'date-fns/compareDesc';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import type { LiveRows } from '../../../app/state/liveRows';
import { useOnline } from '../../../app/state/services';
import { useNow } from '../../../app/state/useNow';
import type { PillProps } from '../../../components/Pill';
import type { UserAction } from '../domain/userActions';
import { spaceOf, standingOf } from '../domain/userWording';
import { useCompanyRows, useGroups } from './companyLists';

type UserDialog = UserAction | 'resetPassword' | null;

export interface UserDetailModel {
    standing: PillProps;
    facts: Record<string, string | null | undefined>;
    isSelf: boolean;
    online: boolean;
    /** The most lately seen first. */
    devices: LiveRows<Device>;
    dialog: UserDialog;
    showDialog: (dialog: UserDialog) => void;
    open: (screen: 'EditUser' | 'UserAccess' | 'LoginHistory') => void;
}

export function useUserDetail(user: User): UserDetailModel {
    const navigation = useAppNavigation();
    const now = useNow(MINUTE_MS);
    const group = useGroups().rows?.find(({ id }) => id === user.groupId);
    const { rows, ...deviceSource } = useCompanyRows('devices', [['userId', '==', user.id]]);
    const [dialog, showDialog] = useState<UserDialog>(null);
    const noGroup = user.role === 'guest' ? null : 'No group, so cannot create links';
    return {
        standing: standingOf(user, now),
        facts: {
            Name: user.name,
            'User ID': user.loginId,
            'E-mail': user.email,
            Role: ROLE_LABELS[user.role],
            Group: user.groupId ? group?.name : noGroup,
            'Access ends': user.accessEndsAt && formatDateTime(user.accessEndsAt),
            Space: spaceOf(user),
            Password: user.mustChangePassword
                ? 'Must be changed at the next sign-in'
                : `Changed ${formatDate(user.pwChangedAt)}`,
            'Second factor': user.hasSecondFactor ? 'On' : 'Off',
            Created: formatDate(user.createdAt),
        },
        isSelf: useAccount().user.id === user.id,
        online: useOnline(),
        devices: { ...deviceSource, rows: rows && [...rows].sort((a, b) => compareDesc(a.lastSeenAt, b.lastSeenAt)) },
        dialog,
        showDialog,
        open: (screen) => navigation.navigate(screen, { userId: user.id }),
    };
}
