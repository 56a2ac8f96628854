import { formatDateTime, offlineSince, type PcSession } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';

interface PcRowProps {
    pc: PcSession;
    /** Undefined where no PC may be opened. */
    onOpen: (() => void) | undefined;
    removable: boolean;
    onRemove: () => void;
}

export function PcRow({ pc, onOpen, removable, onRemove }: PcRowProps): ReactElement {
    const tone = pc.online ? 'success' : 'neutral';
    return (
        <ListRow
            icon={pc.online ? 'monitor' : 'monitor-off'}
            tone={tone}
            title={pc.name}
            detail={pc.online ? `Last seen ${formatDateTime(pc.lastSeenAt)}` : offlineSince(pc)}
            badge={<Pill label={pc.online ? 'Online' : 'Offline'} tone={tone} />}
            onPress={pc.online ? onOpen : undefined}
            actions={
                <IconButton
                    label={`Remove ${pc.name}`}
                    icon="trash-can-outline"
                    disabled={!removable}
                    onPress={onRemove}
                />
            }
        />
    );
}
