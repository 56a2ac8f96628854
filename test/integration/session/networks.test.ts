import { createHash, randomUUID } from 'node:crypto';

import { locationOf } from '@stowgate/server/infrastructure/location';
import { BLOB_HEADERS, BLOB_PATHS, DIGEST_HEADER } from '@stowgate/shared';
import { afterAll, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { startTestStack } from '../../support/stack';
import { attemptsAt } from './attempts';

const stack = await startTestStack();
afterAll(stack.stop);
const { outcome, loginsOf, rulesStatus } = attemptsAt(stack);
const company = await newCompany(stack);
const ann = await company.addUser('ann');
const ranges = '127.0.0.1, 203.0.113.0/24, 2001:db8:1::/48';
await company.admin.call('saveSite', { siteId: randomUUID(), name: 'Office', ranges });
await company.admin.call('setPolicy', { networkEnforce: true });
const ELSEWHERE = '198.51.100.7';

test.each([
    ['::ffff:203.0.113.9', { result: 'success', ip: '203.0.113.9', siteName: 'Office', location: 'unknown' }],
    ['2001:db8:1::5', { result: 'success', ip: '2001:db8:1::5', siteName: 'Office' }],
    ['2001:db8:2::5', { result: 'network_denied', siteName: null, location: 'unknown' }],
    ['::ffff:81.2.69.160', { result: 'network_denied', ip: '81.2.69.160', location: 'London, United Kingdom' }],
    ['2001:630::1', { result: 'network_denied', location: expect.stringMatching(/^[^(]+, United Kingdom$/) }],
])('a sign-in from %s is judged and logged by its true address', async (from, logged) => {
    expect(await outcome(ann, { from })).toBe(logged.result);
    expect((await loginsOf(ann)).at(-1)).toMatchObject(logged);
});

test("a folder without the operator's location files costs the place, not the sign-in", async () => {
    expect(await locationOf('81.2.69.160', stack.dir)).toBe('unknown');
});

test.each(['203.0.113.9', '203.0.113.9, 203.0.113.10'])('a forged X-Forwarded-For of %s is ignored', async (forged) => {
    const request = { from: ELSEWHERE, headers: { 'x-forwarded-for': forged } };
    expect(await outcome(ann, request)).toBe('network_denied');
    expect((await loginsOf(ann)).at(-1).ip).toBe(ELSEWHERE);
    const { refusal } = await stack.post('renewLease', {}, { ...request, idToken: await ann.idToken() });
    expect(refusal.code).toBe('network_denied');
});

test('a session carried off the registered network is refused by calls, chunk requests and rules', async () => {
    const idToken = await ann.idToken();
    const uploadId = randomUUID();
    await ann.call('requestUpload', { items: [{ uploadId, folderId: ann.myBoxId, name: 'a.txt', sizeBytes: 1 }] });
    const putChunk = (from: string) =>
        fetch(`${stack.front.url}/blobs${BLOB_PATHS.chunk}`, {
            method: 'PUT',
            body: 'a',
            headers: {
                authorization: `Bearer ${idToken}`,
                'content-type': 'application/octet-stream',
                'x-dev-client-address': from,
                [BLOB_HEADERS.uploadId]: uploadId,
                [BLOB_HEADERS.index]: '0',
                [DIGEST_HEADER]: createHash('sha256').update('a').digest('hex'),
            },
        });
    expect((await (await putChunk(ELSEWHERE)).json()).refusal.code).toBe('network_denied');
    expect((await putChunk('203.0.113.9')).status).toBe(200);

    const { sessionId } = await ann.client.session.claims();
    await ann.client.close();
    await stack.db.sessions.doc(sessionId).update({ leaseUntil: new Date(Date.now() - 1_000) });
    expect((await stack.post('renewLease', {}, { idToken, from: ELSEWHERE })).refusal.code).toBe('network_denied');
    expect(await rulesStatus(idToken, `users/${ann.id}`)).toBe(403);
    await stack.post('renewLease', {}, { idToken, from: '203.0.113.9' });
    expect(await rulesStatus(idToken, `users/${ann.id}`)).toBe(200);
});
