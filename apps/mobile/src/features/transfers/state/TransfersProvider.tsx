import { createTransferEngine } from '@stowgate/client';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useAccount } from '../../../app/state/account';
import { useClient } from '../../../app/state/services';
import { transferPlatform } from '../../../services/transferPlatform';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useKeepAlive } from '../hooks/useKeepAlive';
import { openQueueStorage } from '../services/queueStorage';
import { startTransferQueue, type TransferQueue } from '../services/transferQueue';
import { EngineContext, QueueContext } from './transfers';

export function TransfersProvider({ children }: PropsWithChildren): ReactElement | null {
    const client = useClient();
    const userId = useAccount().user.id;
    const { showBoundary } = useErrorBoundary();
    const engine = useMemo(() => createTransferEngine(client, transferPlatform), [client]);
    const [queue, setQueue] = useState<TransferQueue>();

    useEffect(() => {
        let wanted = true;
        let started: TransferQueue | undefined;
        openQueueStorage(userId)
            .then((storage) => {
                if (wanted) setQueue((started = startTransferQueue({ client, engine }, storage)));
            })
            .catch(showBoundary);
        return () => {
            wanted = false;
            started?.stop();
        };
    }, [client, engine, userId, showBoundary]);

    if (!queue) return null;
    return (
        <EngineContext value={engine}>
            <QueueContext value={queue}>
                <QueueEffects />
                {children}
            </QueueContext>
        </EngineContext>
    );
}

/** A component of its own, so that progress does not render the whole app again. */
function QueueEffects(): null {
    useKeepAlive();
    useAnnouncements();
    return null;
}
