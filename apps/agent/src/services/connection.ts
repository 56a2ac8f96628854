import { connectForCalls, type CallClient, type Client } from '@stowgate/client';
import { Refusal, sessionEndRefusal, type User } from '@stowgate/shared';

import { readSettings, type SavedLogin } from './settings';
import { tokenPersistence } from './tokenFile';

export async function connectAs(login: SavedLogin): Promise<CallClient> {
    const persistence = await tokenPersistence(login);
    return connectForCalls({ serverUrl: login.serverUrl, knownConfig: login.config, persistence });
}

export async function connectSignedIn(): Promise<CallClient> {
    const login = (await readSettings())?.login;
    if (!login) throw new Refusal('signed_out', 'You are not signed in. Run "stowgate login"');
    const client = await connectAs(login);
    if (client.session.get().phase === 'signedIn') return client;
    throw await whySignedOut(client, login.sessionId).finally(() => client.close());
}

/** Firestore's SDK is loaded only here, so that the commands that need no listener start sooner. */
export async function connectLive(): Promise<Client> {
    const [client, { goLive }] = await Promise.all([connectSignedIn(), import('@stowgate/client/live')]);
    return goLive(client);
}

/** Firebase drops a user without saying why, and at start-up does so after a passing fault too. */
export async function whySignedOut(client: CallClient, sessionId: string): Promise<Refusal> {
    const { endedBy } = await client.call('whySessionEnded', { sessionId });
    if (endedBy === 'signed_out') return new Refusal('signed_out', 'This PC was signed out. Run "stowgate login"');
    if (endedBy) return sessionEndRefusal(endedBy);
    return new Refusal('unreachable', 'Your session could not be renewed. Retry, or run "stowgate login"');
}

/** The call beside the read fails at once, and with the reason, where the read alone would wait for a network. */
export async function readOwnUser(client: Client): Promise<User> {
    const { sub } = await client.session.claims();
    const [user] = await Promise.all([client.readDocument('users', sub), client.call('renewLease', {})]);
    if (!user) throw new Refusal('signed_out');
    return user;
}
