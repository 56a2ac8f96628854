import type { PcSession } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { useClient, useOnline } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import type { RowSource } from '../../../components/DataList';
import { usePcs } from './usePcs';

interface PcsPageModel {
    pcs: RowSource<PcSession>;
    remoteAccess: boolean;
    connected: boolean;
    open: (pc: PcSession) => void;
    /** The PC whose removal awaits a confirmation. */
    removing: PcSession | null;
    askToRemove: (pc: PcSession | null) => void;
    remove: (pc: PcSession) => Promise<void>;
}

export function usePcsPage(): PcsPageModel {
    const client = useClient();
    const toasts = useToasts();
    const navigation = useAppNavigation();
    const [removing, askToRemove] = useState<PcSession | null>(null);
    return {
        pcs: usePcs(),
        remoteAccess: useAccount().company.remoteAccess,
        connected: useOnline(),
        open: ({ deviceId }) => navigation.navigate('PcFolder', { deviceId }),
        removing,
        askToRemove,
        async remove({ deviceId }) {
            await client.call('removePc', { deviceId });
            toasts.success('PC removed');
        },
    };
}
