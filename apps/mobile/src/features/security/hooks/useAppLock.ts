import { Refusal } from '@stowgate/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard, type AppStateStatus } from 'react-native';

import { useClient } from '../../../app/state/services';
import { useAction, type Action } from '../../../app/state/useAction';
import { isIdle } from '../domain/idleTime';
import { readLastActive, saveLastActive } from '../services/lastActive';
import { hasPasscode, isOwnerPresent } from '../services/ownerCheck';
import { useIdleSetting } from '../state/idleSetting';

const CHECK_EVERY_MS = 1_000;
const LONG_AGO = 0;
const NO_PASSCODE = 'This phone has no passcode to lock Stowgate with, so you were signed out';

interface AppLock {
    /** `hidden` is while the app starts, and while it shows in the app switcher. */
    phase: 'hidden' | 'locked' | 'open';
    unlock: Action;
    noteTouch: () => void;
}

const isAway = (status: AppStateStatus): boolean => status === 'background' || status === 'inactive';

export function useAppLock(): AppLock {
    const client = useClient();
    const { minutes } = useIdleSetting();
    const [phase, setPhase] = useState<AppLock['phase']>('hidden');
    const [away, setAway] = useState(() => isAway(AppState.currentState));
    const lastActiveAt = useRef(LONG_AGO);
    // The prompt itself sends the app away and back, which must not bring up another.
    const hasPrompted = useRef(false);

    function open(): Promise<void> {
        lastActiveAt.current = Date.now();
        setPhase('open');
        return saveLastActive(lastActiveAt.current);
    }

    function lock(): void {
        Keyboard.dismiss();
        hasPrompted.current = false;
        setPhase('locked');
        // So that neither a restart nor a change of the clock opens it.
        void saveLastActive(LONG_AGO);
    }

    const unlock = useAction(async () => {
        hasPrompted.current = true;
        if (!(await hasPasscode())) await client.signOut(new Refusal('signed_out', NO_PASSCODE));
        else if (await isOwnerPresent()) await open();
    });

    const start = useEffectEvent((storedActiveAt: number) => {
        if (!isIdle(storedActiveAt, minutes ?? 0)) return void open();
        lock();
        if (!away) unlock.run();
    });

    /** Returns whether the app is now locked. */
    const lockIfIdle = useEffectEvent((): boolean => {
        const hasRunOut = phase === 'open' && isIdle(lastActiveAt.current, minutes ?? 0);
        if (hasRunOut) lock();
        return hasRunOut || phase === 'locked';
    });

    const follow = useEffectEvent((status: AppStateStatus) => {
        setAway(isAway(status));
        const isLocked = lockIfIdle();
        if (isLocked && !isAway(status) && !hasPrompted.current) unlock.run();
        if (!isLocked && phase === 'open') void saveLastActive(lastActiveAt.current);
    });

    const isSettingKnown = minutes !== undefined;
    useEffect(() => {
        if (isSettingKnown) void readLastActive().then((storedActiveAt) => start(storedActiveAt));
    }, [isSettingKnown]);

    useEffect(() => {
        const timer = setInterval(() => lockIfIdle(), CHECK_EVERY_MS);
        const subscription = AppState.addEventListener('change', (status) => follow(status));
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);

    return {
        phase: away && phase === 'open' ? 'hidden' : phase,
        unlock,
        noteTouch: () => void (lastActiveAt.current = Date.now()),
    };
}
