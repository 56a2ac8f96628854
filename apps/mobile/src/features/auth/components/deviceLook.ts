import { DEVICE_STATE_LABELS, type Device, type DeviceType } from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';
import type { PillProps } from '../../../components/Pill';

export const DEVICE_ICONS: Record<DeviceType, IconName> = { ios: 'apple', android: 'android', pc: 'monitor' };

export const DEVICE_STATE_PILLS: Record<Device['state'], PillProps> = {
    pending: { label: DEVICE_STATE_LABELS.pending, tone: 'warning' },
    approved: { label: DEVICE_STATE_LABELS.approved, tone: 'success' },
    rejected: { label: DEVICE_STATE_LABELS.rejected, tone: 'danger' },
};
