import { countOf, inGroupsOf, MAX_DEVICES_A_DECISION, type DeviceDecision } from '@stowgate/shared';

import { useClient, useOnline } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { useAction } from '../../../app/state/useAction';

export function useDeviceDecision(deviceIds: string[]): {
    decide: (decision: DeviceDecision) => void;
    disabled: boolean;
} {
    const client = useClient();
    const toasts = useToasts();
    const online = useOnline();
    const { run, busy } = useAction(async (decision: DeviceDecision) => {
        for (const batch of inGroupsOf(MAX_DEVICES_A_DECISION, deviceIds)) {
            await client.call('decideDevices', { deviceIds: batch, decision });
        }
        toasts.success(`${countOf(deviceIds.length, 'device')} ${decision}`);
    });
    return { decide: run, disabled: busy || !online || deviceIds.length === 0 };
}
