import { connect, type Client } from '@stowgate/client';
import { Refusal, type User } from '@stowgate/shared';

import { readSettings, type SavedLogin } from './settings';
import { tokenPersistence, whyTokensFailed } from './tokenFile';

export async function connectAs(login: SavedLogin): Promise<Client> {
    const persistence = await tokenPersistence(login);
    return connect({ serverUrl: login.serverUrl, knownConfig: login.config, persistence });
}

export async function connectSignedIn(): Promise<Client> {
    const login = (await readSettings())?.login;
    if (!login) throw new Refusal('signed_out', 'You are not signed in. Run "stowgate login"');
    const client = await connectAs(login);
    if (client.session.get().phase === 'signedIn') return client;
    await client.close();
    throw await whyTokensFailed(login);
}

/** The call beside the read fails at once, and with the reason, where the read alone would wait for a network. */
export async function readOwnUser(client: Client): Promise<User> {
    const { sub } = await client.session.claims();
    const [user] = await Promise.all([client.readDocument('users', sub), client.call('renewLease', {})]);
    if (!user) throw new Refusal('signed_out');
    return user;
}
