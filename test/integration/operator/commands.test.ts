import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_MASTER_KEY } from '@stowgate/dev/server/devParts';
import { settleTrash } from '@stowgate/server/features/files/application/settleTrash';
import { trashEntries } from '@stowgate/server/features/files/application/trashEntries';
import { createKeyring } from '@stowgate/server/infrastructure/keyring';
import { documentsOf } from '@stowgate/server/infrastructure/pages';
import { sweep } from '@stowgate/server/jobs/sweep';
import { verify } from '@stowgate/server/operator/verify/verify';
import { CHUNK_BYTES, inGroupsOf } from '@stowgate/shared';
import { GrpcStatus, Query } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { nextCode, turnOnSecondFactor } from '../../support/authenticator';
import { newCompany, PASSWORD, type Person, type TestCompany } from '../../support/company';
import { download, upload } from '../../support/files';
import { share } from '../../support/links';
import { runOperator } from '../../support/operator';
import { startTestStack, type TestStack } from '../../support/stack';
import { expectUsageExact } from '../../support/usage';
import { fileRef, folderRef, mkdir, outOfTime, request, rowsOf } from '../files/steps';

const NEW_KEY = { id: 'new', secret: randomBytes(32) };

let stack: TestStack;
let company: TestCompany;
let ann: Person;

beforeEach(async () => {
    stack = await startTestStack();
    company = await newCompany(stack);
    ann = await company.addUser('ann');
});
afterEach(async () => {
    vi.restoreAllMocks();
    await stack.stop();
});

const operator = (...args: string[]) => runOperator(stack.parts, args);
const printing = (text: string | RegExp) => ({ printed: expect.stringMatching(text) });

describe('verify', () => {
    test('names each damaged blob and each file without one, and --repair leaves them as they are', async () => {
        const store = async (bytes: Buffer) => {
            const uploadId = randomUUID();
            const { fileId } = await upload(ann, ann.myBoxId, uploadId, bytes, { uploadId });
            const chunk = (index: number) => path.join(stack.settings.blobDir, uploadId, `${index}`);
            return { file: stack.db.files.doc(fileId), blob: stack.db.blobs.doc(uploadId), chunk };
        };
        const [cut, altered, mislabelled, unrecorded, doomed] = await Promise.all(
            [CHUNK_BYTES + 1, 100, 100, 100, 100, 0].map((size) => store(randomBytes(size))),
        );
        expect(await operator('verify')).toMatchObject({ printed: 'Checked 6 blobs (8.3 MB), with 0 findings.\n' });

        await rm(cut.chunk(1));
        const bytes = await readFile(altered.chunk(0));
        bytes[bytes.length - 20] ^= 1;
        await writeFile(altered.chunk(0), bytes);
        for (const ref of [mislabelled.file, mislabelled.blob]) await ref.update({ checksum: '0'.repeat(64) });
        await unrecorded.blob.delete();
        await doomed.blob.update({ state: 'dead' });

        const failure = await operator('verify', '--repair').catch((error) => error);
        expect(failure.message).toBe('5 findings not repaired');
        for (const line of [
            `${cut.blob.path}: chunk 1 is missing or altered (a content of ${cut.file.path})`,
            `${altered.blob.path}: chunk 0 is missing or altered`,
            `${mislabelled.blob.path}: its chunks do not add up to its checksum`,
            `${unrecorded.file.path}: ${unrecorded.blob.path} does not exist`,
            `${doomed.file.path}: ${doomed.blob.path} is dead`,
        ]) {
            expect(failure.printed).toContain(`FOUND ${line}`);
        }
        await expect(operator('verify')).rejects.toMatchObject({ printed: failure.printed });
    });

    test('reports a wrong count, and corrects it only when asked, once, with a log row', async () => {
        await upload(ann, ann.myBoxId, 'a.txt', 'x'.repeat(100));
        await request(ann, { sizeBytes: 7 });
        await stack.db.users.doc(ann.id).update({ usedBytes: 5, reservedBytes: 0 });

        await expect(operator('verify')).rejects.toMatchObject(
            printing('has 5 bytes used and 0 reserved, but the recount gives 100 bytes used and 7 reserved'),
        );
        expect(await ann.stored()).toMatchObject({ usedBytes: 5 });

        await Promise.any([operator('verify', '--repair'), operator('verify', '--repair')]);
        await operator('verify');
        await expectUsageExact(stack, company.id);
        expect(await rowsOf(stack.db.auditEvents, 'action', 'Corrected usage')).toMatchObject([
            { actorName: 'Operator', before: { Used: '5 bytes' }, after: { Used: '100 bytes', Reserved: '7 bytes' } },
        ]);
    });

    test('finds nothing in a deleted tree that has given back only part of its space', async () => {
        const top = await mkdir(ann, ann.myBoxId, 'top');
        await upload(ann, top, 'near.txt', 'x'.repeat(10));
        await upload(ann, await mkdir(ann, top, 'a', 'b'), 'deep.txt', 'x'.repeat(300));
        const caller = { user: await ann.stored(), ip: '127.0.0.1' };
        await trashEntries(outOfTime(stack), caller, { items: [folderRef(top)] });
        await settleTrash(outOfTime(stack), caller, { rootId: ann.myBoxId });

        expect(await ann.stored()).toMatchObject({ usedBytes: 300 });
        expect((await verify(stack.parts)).findings).toEqual([]);
    });

    test('finds nothing and harms nothing while files come and go', async () => {
        let isBusy = true;
        async function work() {
            for (let round = 0; round < 4; round += 1) {
                const items = [fileRef(await upload(ann, ann.myBoxId, 'a.bin', randomBytes(100 + round)))];
                await ann.call('trashEntries', { items });
                await ann.call(round % 2 ? 'purgeEntries' : 'restoreEntries', { items });
                await sweep(stack.parts);
            }
        }
        async function watch() {
            while (isBusy) expect((await verify(stack.parts, { repair: true })).findings).toEqual([]);
        }
        await Promise.all([work().finally(() => (isBusy = false)), watch()]);
        await expectUsageExact(stack, company.id);
    });

    test('reads past a page, also when the last page is exactly full', async () => {
        const things = stack.db.firestore.collection('things');
        const numbers = [...Array(1_000).keys()];
        for (const group of inGroupsOf(500, numbers)) {
            const batch = stack.db.firestore.batch();
            for (const number of group) batch.create(things.doc(`${number}`.padStart(4, '0')), { number });
            await batch.commit();
        }
        const seen = [];
        for await (const { number } of documentsOf(things)) seen.push(number);
        expect(seen).toEqual(numbers);
    });
});

describe('rotate-key', () => {
    const deploy = (...keys) => Object.assign(stack.parts.keys, createKeyring(keys));
    const rotateWith = (keys) => runOperator({ ...stack.parts, keys }, ['rotate-key']);

    test('after an interrupted run and a whole one, everything works without the old key', async () => {
        const link = await share(stack, ann);
        const factor = await turnOnSecondFactor(stack, ann);
        const offered = await company.admin.call('beginSecondFactor', { password: PASSWORD });
        const keys = deploy(NEW_KEY, DEV_MASTER_KEY);
        await share(stack, ann);

        const seal = (secret, context) =>
            context.startsWith('link') ? expect.fail('cut') : keys.seal(secret, context);
        await expect(rotateWith({ ...keys, seal })).rejects.toThrow('cut');
        expect(await download(ann, link.fileId)).toEqual(link.bytes);
        expect(await operator('rotate-key')).toMatchObject(printing('Wrapped 2 secrets'));
        expect(await operator('rotate-key')).toMatchObject(printing('needs no other key'));

        deploy(NEW_KEY);
        expect(await download(ann, link.fileId)).toEqual(link.bytes);
        expect((await ann.call('createLink', { linkId: link.linkId, fileId: link.fileId })).url).toBe(link.url);
        await company.admin.call('confirmSecondFactor', { code: nextCode(stack, offered.secret) });
        await ann.call('signIn', { ...ann.login, device: ann.device, code: factor.nextCode() });
        await operator('verify');
    });

    test('refuses a key that the service does not hold, and names what it cannot open', async () => {
        await share(stack, ann);
        await expect(rotateWith(createKeyring([NEW_KEY, DEV_MASTER_KEY]))).rejects.toThrow('Deploy it');

        deploy(NEW_KEY);
        await share(stack, ann);
        const mistyped = { ...NEW_KEY, secret: randomBytes(32) };
        await expect(rotateWith(createKeyring([mistyped, DEV_MASTER_KEY]))).rejects.toThrow('Deploy it');
        for (const command of ['rotate-key', 'verify']) {
            await expect(operator(command)).rejects.toMatchObject(printing('blobs/.*"dev" is missing or wrong'));
        }

        deploy(NEW_KEY, DEV_MASTER_KEY);
        await operator('verify');
    });
});

describe('check', () => {
    const check = () => operator('check', '--server', stack.serverUrl);

    test('names a missing index, a store that overwrites, a forgeable address and a cut download', async () => {
        const { blobStore, settings } = stack.parts;
        const { putChunk } = blobStore;
        vi.spyOn(blobStore, 'putChunk').mockImplementation(async (uploadId, index, bytes) => {
            if (index === 0) await blobStore.remove(uploadId.split(':')[0]);
            await putChunk(uploadId, index, bytes);
        });
        const lacksIndex = Object.assign(new Error('The query requires an index'), {
            code: GrpcStatus.FAILED_PRECONDITION,
        });
        vi.spyOn(Query.prototype, 'get').mockRejectedValueOnce(lacksIndex);
        settings.proxyHops = 2;
        stack.front.mishapFor = ({ url }) => url.includes('/grants/') && { kind: 'cutReply', afterBytes: 1_000_000 };

        const { message, printed } = await check().catch((error) => error);
        expect(printed).toMatch(/FAILED Indexes: Missing, or still being built: \w+ \(/);
        expect(printed).toMatch('FAILED Store: A stored object was overwritten');
        expect(printed).toMatch('FAILED Caller address: The server sees unknown, and 192.0.2.1 with a forged header');
        expect(printed).toMatch('FAILED Large link download: terminated');
        expect(message).toBe('4 checks failed');
        expect((await stack.db.files.get()).size).toBe(0);
    });

    test('names the role that signing needs, each time that it is run', async () => {
        vi.spyOn(stack.parts.auth, 'createCustomToken').mockRejectedValue(new Error('signBlob is denied'));
        for (let run = 0; run < 2; run += 1) {
            await expect(check()).rejects.toMatchObject(printing('FAILED Sign-in: .*Token Creator'));
        }
    });
});
