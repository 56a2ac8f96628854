import '../support/quiet';

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { blobStoreOf } from '@stowgate/server/features/blobs/application/blobStoreOf';
import { sweep } from '@stowgate/server/jobs/sweep';
import { bundleAssets } from '@stowgate/server/scripts/bundle';
import { CHUNK_BYTES, collections, MINUTE_MS } from '@stowgate/shared';

import { fileRef, folderRef, mkdir, request } from '../integration/files/steps';
import { turnOnSecondFactor } from '../support/authenticator';
import { newCompany, newDevice, PASSWORD, type Person } from '../support/company';
import { ownEmulators } from '../support/emulators';
import { upload } from '../support/files';
import { linkTo } from '../support/links';
import { SERVER_ASSETS_DIR } from '../support/paths';
import type { TestStack } from '../support/stack';
import { contentOf, saveFixture, startFixtureStack, storedDocuments } from './fixture';

/** Long past, so that a test which leans on today's date fails now and not in a year. */
const WRITTEN_AT = new Date('2020-01-06T09:00:00Z');

async function writeFiles(stack: TestStack, ann: Person, sharedId: string) {
    const put = async (folderId: string, name: string, content: object) => ({
        ...content,
        ...(await upload(ann, folderId, name, contentOf(content), { onClash: 'replace', modifiedMs: 1_500.5 })),
    });
    const oldPlansId = await mkdir(ann, ann.myBoxId, 'Old plans');
    await mkdir(ann, ann.myBoxId, 'Reports');
    const earlier = await put(ann.myBoxId, 'Mühle 10.txt', { text: 'The first draft' });
    const link = await linkTo(stack, ann, earlier.fileId, { password: 'Open sesame', maxDownloads: 3 });
    const live = [
        await put(ann.myBoxId, 'Mühle 10.txt', { text: 'The second draft' }),
        await put(ann.myBoxId, 'empty.txt', { text: '' }),
        await put(sharedId, '見積書.bin', { text: 'More than a frame. ', sizeBytes: 256 * 1024 + 100 }),
    ];
    const trashed = [
        await put(ann.myBoxId, 'deleted.txt', { text: 'Deleted by itself' }),
        await put(oldPlansId, 'plan.txt', { text: 'Deleted with its folder' }),
    ];
    await ann.call('trashEntries', { items: [fileRef(trashed[0]), folderRef(oldPlansId)] });

    // Only its short last chunk, which pins the format of a large file without storing one.
    const { item } = await request(ann, { name: 'large.bin', sizeBytes: CHUNK_BYTES + 100 });
    const unfinished = { ...item, text: 'More than a chunk. ' };
    const store = blobStoreOf(stack.parts, (await stack.db.blobs.doc(item.uploadId).get()).data());
    const lastChunk = contentOf(unfinished).subarray(CHUNK_BYTES);
    await store.putChunk(await store.begin(item.uploadId, item.sizeBytes), 1, lastChunk);

    const pathOf = (url: string) => new URL(url).pathname;
    const grantPath = pathOf(await link.grant({ password: 'Open sesame' }));
    return { earlier, live, trashed, unfinished, link: { path: pathOf(link.url), password: 'Open sesame', grantPath } };
}

async function writeFixture(name: string, stack: TestStack) {
    stack.clock.set(WRITTEN_AT);
    const company = await newCompany(stack);
    const { admin } = company;
    const ann = await company.addUser('ann');
    const sharedId = await company.addSharedFolder('Sales', [[await company.staffGroupId(), 'upload']]);
    const files = await writeFiles(stack, ann, sharedId);
    const { secret, recoveryCodes } = await turnOnSecondFactor(stack, ann);
    await admin.call('beginSecondFactor', { password: PASSWORD });
    await admin.call('saveSite', { siteId: randomUUID(), name: 'Head office', ranges: '127.0.0.0/8' });
    await admin.call('setPolicy', { deviceMode: 'approval', networkEnforce: true });
    await stack.post('signIn', { ...ann.login, password: 'A wrong guess', device: newDevice() });
    stack.clock.advance(5 * MINUTE_MS);
    await sweep(stack.parts);

    // A request to a PC is stored only while it waits for its answer.
    const { deviceId } = await ann.call('registerPc', { relayChannel: randomUUID() });
    void ann.call('listPcFolder', { deviceId, path: '' }).catch(() => undefined);
    for (let tries = 0; tries < 100 && (await stack.db.relayRequests.get()).empty; tries += 1) await sleep(100);

    const documents = await storedDocuments(stack);
    const written = new Set(Object.keys(documents).map((path) => path.split('/')[0]));
    assert.deepEqual(written, new Set(Object.keys(collections)));
    const known = ({ id, login, device, myBoxId }: Person) => ({ id, login, device, myBoxId });
    await saveFixture(name, stack, documents, {
        writtenAt: stack.clock.now(),
        companyId: company.id,
        admin: known(admin),
        ann: { ...known(ann), secret, recoveryCodes },
        ...files,
    });
}

const [name] = process.argv.slice(2);
assert.match(`${name}`, /^format-\d+$/, 'Name the fixture, as in: npm run write-fixture -- format-2');
await bundleAssets(SERVER_ASSETS_DIR);
const stopEmulators = process.env.FIRESTORE_EMULATOR_HOST ? undefined : await ownEmulators();
const stack = await startFixtureStack();
await writeFixture(name, stack).finally(stack.stop).finally(stopEmulators);
console.log(`Wrote test/fixtures/${name}`);
// The request to the PC is still waiting.
process.exit(0);
