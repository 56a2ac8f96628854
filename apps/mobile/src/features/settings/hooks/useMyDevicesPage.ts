import type { Device } from '@stowgate/shared';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../app/state/account';
import { useLiveQuery } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { useAnswer } from '../../../app/state/useAnswer';
import type { RowSource } from '../../../components/DataList';

export interface OwnDevice extends Device {
    /** Unknown until the server has answered, and so while offline. */
    standing: 'current' | 'signedIn' | 'signedOut' | 'unknown';
}

interface MyDevicesPage {
    devices: RowSource<OwnDevice>;
    online: boolean;
    leaving: Device | 'all' | null;
    setLeaving: (leaving: Device | 'all' | null) => void;
    signOutDevice: (device: Device) => Promise<void>;
    signOutEverywhere: () => Promise<void>;
}

const STANDING_ORDER: OwnDevice['standing'][] = ['current', 'signedIn', 'signedOut', 'unknown'];

const byStandingThenRecency = (a: OwnDevice, b: OwnDevice): number =>
    STANDING_ORDER.indexOf(a.standing) - STANDING_ORDER.indexOf(b.standing) ||
    b.lastSeenAt.getTime() - a.lastSeenAt.getTime();

export function useMyDevicesPage(): MyDevicesPage {
    const client = useClient();
    const known = useLiveQuery({ collection: 'devices', where: [['userId', '==', useAccount().user.id]] });
    const { answer: sessions, retry: askAgain } = useAnswer('signedInDevices', {});
    const [leaving, setLeaving] = useState<MyDevicesPage['leaving']>(null);

    // Sessions cannot be listened to, but every sign-in changes its device.
    useEffect(askAgain, [askAgain, known.rows]);

    function standingOf({ id }: Device): OwnDevice['standing'] {
        if (!sessions) return 'unknown';
        if (id === sessions.thisDeviceId) return 'current';
        return sessions.deviceIds.includes(id) ? 'signedIn' : 'signedOut';
    }

    const rows = known.rows?.map((device) => ({ ...device, standing: standingOf(device) })).sort(byStandingThenRecency);
    return {
        devices: { ...known, rows: rows ?? null },
        online: useOnline(),
        leaving,
        setLeaving,
        signOutDevice: ({ id }) => client.call('signOutDevice', { deviceId: id }).then(askAgain),
        signOutEverywhere: () => client.call('signOutEverywhere', {}).then(() => client.session.end(null)),
    };
}
