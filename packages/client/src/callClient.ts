import { calls, type ClientConfig, type Refusal } from '@stowgate/shared';
import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createBareCall, type Call } from './calls';
import { fetchClientConfig, requireSecureAddress } from './config';
import { createConnectivity, type Connectivity } from './connectivity';
import { createSession, type SessionControl } from './session';

export interface ClientOptions {
    /** The address of the `api` function. */
    serverUrl: string;
    /** Where the session's tokens outlive a restart. Without it they stay in memory. */
    persistence?: Persistence;
    /** `client.config` from an earlier run, which lets the client start with no network. */
    knownConfig?: ClientConfig;
}

/** Enough to make calls and move files. */
export interface CallClient {
    app: FirebaseApp;
    config: ClientConfig;
    call: Call;
    session: SessionControl;
    connectivity: Connectivity;
    /** Asks the server for its settings as they are now, to keep as the next start's `knownConfig`. */
    currentConfig(): Promise<ClientConfig>;
    /** `reason` is what the sign-in screen then says. */
    signOut(reason?: Refusal): Promise<void>;
    close(): Promise<void>;
}

let appsOpen = 0;

export async function connectForCalls(options: ClientOptions): Promise<CallClient> {
    const serverUrl = options.serverUrl.replace(/\/+$/, '');
    requireSecureAddress(serverUrl);
    const currentConfig = (): Promise<ClientConfig> => fetchClientConfig(serverUrl);
    const config = options.knownConfig ?? (await currentConfig());
    for (const address of [config.blobsUrl, config.authUrl, config.firestoreUrl]) {
        if (address) requireSecureAddress(address);
    }

    // Firebase files stored tokens under the app's name, so a client that keeps them needs the same name each time.
    const appName = options.persistence ? 'stowgate' : `stowgate-${(appsOpen += 1)}`;
    const app = initializeApp({ projectId: config.projectId, apiKey: config.apiKey }, appName);
    const auth = initializeAuth(app, { persistence: options.persistence ?? inMemoryPersistence });
    if (config.authUrl) connectAuthEmulator(auth, config.authUrl, { disableWarnings: true });
    await auth.authStateReady();

    const connectivity = createConnectivity(currentConfig);
    const session = createSession(auth, connectivity);
    const bareCall = createBareCall(getFunctions(app), serverUrl, connectivity);
    const call: Call = (name, input) =>
        calls[name].access === 'public' ? bareCall(name, input) : session.authorized(() => bareCall(name, input));

    return {
        app,
        config,
        call,
        session,
        connectivity,
        currentConfig,
        async signOut(reason) {
            // Signing out must work offline too: the tokens that could use the session are dropped either way.
            if (connectivity.get()) await call('signOut', {}).catch(() => undefined);
            await session.end(reason ?? null);
        },
        async close() {
            connectivity.stop();
            await deleteApp(app);
        },
    };
}
