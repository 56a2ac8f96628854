import { DEVICE_TYPE_LABELS, formatDateTime, type Device } from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';
import { DEVICE_ICONS } from '../../auth/components/deviceLook';

export function deviceLine(device: Device & { owner?: string }): { icon: IconName; title: string; detail: string } {
    const { name, type, state, owner, createdAt, lastSeenAt } = device;
    const when = state === 'pending' ? `Asked ${formatDateTime(createdAt)}` : `Last seen ${formatDateTime(lastSeenAt)}`;
    return {
        icon: DEVICE_ICONS[type],
        title: name,
        detail: [owner, DEVICE_TYPE_LABELS[type], when].filter(Boolean).join(' · '),
    };
}
