import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Client } from '@stowgate/client';
import { sessionEndRefusal } from '@stowgate/shared';

const SESSION_KEY = 'lastSessionId';

/**
 * At start-up Firebase drops a disabled user without saying why. The session's id is therefore kept, so that an app
 * that was closed during a lock can ask the server, and show the reason.
 */
export function followLastSession({ session, call }: Client): void {
    const isSignedIn = (): boolean => session.get().phase === 'signedIn';

    async function remember(): Promise<void> {
        if (isSignedIn()) await AsyncStorage.setItem(SESSION_KEY, (await session.claims()).sessionId);
        else await AsyncStorage.removeItem(SESSION_KEY);
    }

    async function explain(): Promise<void> {
        const sessionId = await AsyncStorage.getItem(SESSION_KEY);
        if (!sessionId) return;
        const { endedBy } = await call('whySessionEnded', { sessionId });
        if (!isSignedIn()) await session.end(sessionEndRefusal(endedBy ?? 'signed_out'));
    }

    // A failure costs only the message: the app wipes whenever it starts signed out.
    const attempt = (work: () => Promise<void>): void => void work().catch(() => undefined);
    session.subscribe(() => attempt(remember));
    attempt(isSignedIn() ? remember : explain);
}
