import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';

import { useAccount } from '../../../app/state/account';
import { requiredContext } from '../../../app/state/requiredContext';
import { idleMinutesOf } from '../domain/idleTime';

interface IdleSetting {
    /** What is in force on this device: 0 for never, and undefined until the user's choice has been read. */
    minutes: number | undefined;
    choose: (minutes: number) => Promise<void>;
}

export const [IdleSettingContext, useIdleSetting] = requiredContext<IdleSetting>('IdleSetting');

export function useStoredIdleSetting(): IdleSetting {
    const { user, company } = useAccount();
    const key = `idleMinutes:${user.id}`;
    const [chosen, setChosen] = useState<number>();
    useEffect(() => void AsyncStorage.getItem(key).then((stored) => setChosen(Number(stored))), [key]);
    return useMemo(
        () => ({
            minutes: chosen === undefined ? undefined : idleMinutesOf(chosen, company.idleMinutes),
            choose: (minutes) => AsyncStorage.setItem(key, String(minutes)).then(() => setChosen(minutes)),
        }),
        [key, chosen, company.idleMinutes],
    );
}
