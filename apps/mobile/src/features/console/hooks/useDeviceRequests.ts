import type { Device } from '@stowgate/shared';
import { compareAsc } from 'date-fns/compareAsc';
import { useMemo } from 'react';

import type { LiveRows } from '../../../app/state/liveRows';
import { byId } from '../domain/lists';
import { combined, useCompanyRows } from './companyLists';
import { useUsersAmong } from './userLists';

export interface DeviceRequest extends Device {
    owner: string;
}

/** Oldest first, so that a new request never slides under a finger that was about to approve another. */
export function useDeviceRequests(): LiveRows<DeviceRequest> {
    const pending = useCompanyRows('devices', [['state', '==', 'pending']]);
    const users = useUsersAmong(
        'deviceRequests',
        'id',
        pending.rows?.map(({ userId }) => userId),
    );
    const rows = useMemo(() => {
        if (!pending.rows || !users.rows) return null;
        const usersById = byId(users.rows);
        return pending.rows
            .flatMap((device) => {
                const user = usersById.get(device.userId);
                return user ? { ...device, owner: `${user.name} (${user.loginId})` } : [];
            })
            .sort((a, b) => compareAsc(a.createdAt, b.createdAt));
    }, [pending.rows, users.rows]);
    return combined([pending, users], rows);
}
