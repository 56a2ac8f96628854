import { isPcOnline, type PcSession } from '@stowgate/shared';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../app/state/account';
import { useLiveQuery } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { useNow } from '../../../app/state/useNow';
import type { RowSource } from '../../../components/DataList';

const SILENCE_CHECK_MS = 5_000;

/** The user's PCs by name. Here `online` is also false for a PC that has been silent for too long. */
export function usePcs(): RowSource<PcSession> {
    const { user } = useAccount();
    const live = useLiveQuery({ collection: 'pcSessions', where: [['userId', '==', user.id]] });
    const now = useServerNow();
    const rows = live.rows?.map((pc) => ({ ...pc, online: isPcOnline(pc, now) }));
    return { ...live, rows: rows?.sort((a, b) => a.name.localeCompare(b.name)) ?? null };
}

function useServerNow(): Date {
    const client = useClient();
    const online = useOnline();
    const [skewMs, setSkewMs] = useState(0);
    useEffect(() => {
        if (!online) return;
        client.call('serverTime', {}).then(
            ({ now }) => setSkewMs(now.getTime() - Date.now()),
            // The device's own clock has to do until the server answers.
            () => undefined,
        );
    }, [client, online]);
    return new Date(useNow(SILENCE_CHECK_MS).getTime() + skewMs);
}
