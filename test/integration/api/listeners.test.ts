import { connect } from '@stowgate/client/live';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { newCompany, newDevice } from '../../support/company';
import { startListenerLine } from '../../support/listenerLine';
import { startTestStack } from '../../support/stack';

/** Firestore's own wait after this fault is 30 s at the least. */
const SOONER_THAN_FIRESTORE_MS = 25_000;

const stack = await startTestStack();
afterAll(stack.stop);

test('listeners whose stream broke hear again without sitting out the wait that Firestore chose', async () => {
    const [company, line] = await Promise.all([newCompany(stack), startListenerLine()]);
    const knownConfig = { ...stack.parts.settings.clientConfig, firestoreUrl: line.url };
    const client = await connect({ serverUrl: stack.serverUrl, knownConfig });
    onTestFinished(() => client.close());
    await client.session.begin((await client.call('signIn', { ...company.admin.login, device: newDevice() })).token);
    const { sessionId } = await client.session.claims();
    await client.readDocument('sessions', sessionId);
    let heard;
    client.watchDocument('companies', company.id, { next: ({ name }) => (heard = name), error: () => undefined });
    await vi.waitFor(() => expect(heard).toBe('Acme Ltd'), 30_000);

    line.exhaust();
    await stack.db.companies.doc(company.id).update({ name: 'Acme Group' });
    await vi.waitFor(() => expect(heard).toBe('Acme Group'), SOONER_THAN_FIRESTORE_MS);
});
