import { connectFirestoreEmulator, getFirestore, setLogLevel, type Firestore } from 'firebase/firestore';

import { connectForCalls, type CallClient, type ClientOptions } from './callClient';
import { createLease } from './lease';
import { createLiveData, type LiveData } from './liveData';
import { watchSession } from './sessionWatch';

/** Also reads Firestore, and hears at once that its session has ended. */
export interface Client extends CallClient, LiveData {
    /** For the one document that a client writes itself, a PC's presence. */
    firestore: Firestore;
}

export async function connect(options: ClientOptions): Promise<Client> {
    return goLive(await connectForCalls(options));
}

export function goLive(client: CallClient): Client {
    const { config, session, connectivity } = client;
    // Lost connections and refused reads reach the user as refusals. The SDK's log would only repeat them.
    setLogLevel('silent');
    const firestore = getFirestore(client.app);
    if (config.firestoreUrl) {
        const { hostname, port } = new URL(config.firestoreUrl);
        connectFirestoreEmulator(firestore, hostname, Number(port));
    }
    const lease = createLease(client.call);
    const live = createLiveData(firestore, lease, connectivity);
    const stopWatching = watchSession(session, live, lease, connectivity);

    return {
        ...client,
        ...live,
        firestore,
        close() {
            stopWatching();
            return client.close();
        },
    };
}
