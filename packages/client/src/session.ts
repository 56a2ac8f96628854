import { isRefusal, Refusal, sessionClaimsSchema, sessionEndRefusal, type SessionClaims } from '@stowgate/shared';
import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut, type Auth, type User } from 'firebase/auth';

import type { Connectivity } from './connectivity';
import { createObservable, type Observable } from './observable';

export type SessionState =
    | { phase: 'signedIn'; userId: string }
    /** `reason` says why a session ended, unless the user ended it here. */
    | { phase: 'signedOut'; reason: Refusal | null };

export interface SessionControl extends Observable<SessionState> {
    /** Starts the session that a sign-in call's token stands for. */
    begin(customToken: string): Promise<void>;
    /** Forgets the session on this device. */
    end(reason: Refusal | null): Promise<void>;
    claims(): Promise<SessionClaims>;
    /** Counts the requests refused for lack of a right. */
    denials: Observable<number>;
    /**
     * Runs a signed-in request. If the server turns the token away it is refreshed and the request is repeated once,
     * and a refusal that says that the session is over ends it here too.
     */
    authorized<Result>(request: (idToken: string) => Promise<Result>): Promise<Result>;
}

const REVOKED_TOKEN_CODES = ['auth/user-token-expired', 'auth/invalid-user-token', 'auth/invalid-refresh-token'];

export function createSession(auth: Auth, connectivity: Connectivity): SessionControl {
    const state = createObservable<SessionState>(
        auth.currentUser ? { phase: 'signedIn', userId: auth.currentUser.uid } : { phase: 'signedOut', reason: null },
    );

    const denials = createObservable(0);

    function follow(user: User | null): void {
        const current = state.get();
        if (user?.uid === (current.phase === 'signedIn' ? current.userId : undefined)) return;
        state.set(user ? { phase: 'signedIn', userId: user.uid } : { phase: 'signedOut', reason: null });
    }
    // A browser's tabs share one stored sign-in, so each follows what the others do.
    onAuthStateChanged(auth, follow);

    async function end(reason: Refusal | null): Promise<void> {
        const current = state.get();
        // The bare fact can arrive before its reason: Firebase drops a disabled user before it says why.
        if (current.phase === 'signedOut' && (current.reason || !reason)) return;
        state.set({ phase: 'signedOut', reason });
        await signOut(auth);
    }

    function refuseAuthError(error: unknown): never {
        const code = error instanceof FirebaseError ? error.code : '';
        if (code === 'auth/user-disabled') throw sessionEndRefusal('locked');
        if (REVOKED_TOKEN_CODES.includes(code)) throw sessionEndRefusal('signed_out');
        connectivity.report(false);
        throw new Refusal('unreachable');
    }

    async function idToken(refresh: boolean): Promise<string> {
        const current = state.get();
        if (current.phase === 'signedOut' && current.reason) throw current.reason;
        if (!auth.currentUser) throw sessionEndRefusal('signed_out');
        return auth.currentUser.getIdToken(refresh).catch(refuseAuthError);
    }

    async function authorized<Result>(request: (idToken: string) => Promise<Result>): Promise<Result> {
        const startedIn = state.get();
        try {
            return await request(await idToken(false)).catch(async (error: unknown) => {
                if (!isRefusal(error, 'signed_out') || endsSession(error)) throw error;
                return request(await idToken(true));
            });
        } catch (error) {
            if (isRefusal(error, 'forbidden')) denials.set(denials.get() + 1);
            // A late refusal of the last person's request must not end the next person's session.
            const isOurs = startedIn.phase === 'signedIn' && (state.get() === startedIn || !auth.currentUser);
            if (isRefusal(error) && endsSession(error) && isOurs) await end(error);
            throw error;
        }
    }

    return {
        get: state.get,
        subscribe: state.subscribe,
        end,
        authorized,
        denials,
        async begin(customToken) {
            const { user } = await signInWithCustomToken(auth, customToken).catch(refuseAuthError);
            follow(user);
        },
        claims: () =>
            authorized(async () => sessionClaimsSchema.parse((await auth.currentUser?.getIdTokenResult())?.claims)),
    };
}

function endsSession(refusal: Refusal): boolean {
    return refusal.details.facts?.sessionEnd !== undefined;
}
