import { Refusal } from '@stowgate/shared';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useAccount } from '../../../app/state/account';
import { useAction } from '../../../app/state/useAction';
import { Select } from '../../../components/Select';
import { allowedIdleMinutes, idleLabel } from '../domain/idleTime';
import { hasPasscode } from '../services/ownerCheck';
import { useIdleSetting } from '../state/idleSetting';

const { label, hint } = Platform.select({
    web: { label: 'Sign out when idle for', hint: 'It waits for transfers to finish.' },
    default: { label: 'Lock the app when idle for', hint: "It opens with this phone's biometrics or passcode." },
});

export function IdleTimeField(): ReactElement {
    const companyLimit = useAccount().company.idleMinutes;
    const setting = useIdleSetting();
    const choose = useAction(async (minutes: number) => {
        if (Platform.OS !== 'web' && minutes > 0 && !(await hasPasscode())) {
            throw new Refusal('local_failure', "First set a passcode in this phone's settings");
        }
        await setting.choose(minutes);
    });
    return (
        <Select
            label={label}
            hint={companyLimit > 0 ? `${hint} Your company allows at most ${idleLabel(companyLimit)}.` : hint}
            choices={allowedIdleMinutes(companyLimit).map((value) => ({ value, label: idleLabel(value) }))}
            value={setting.minutes ?? companyLimit}
            onChange={choose.run}
        />
    );
}
