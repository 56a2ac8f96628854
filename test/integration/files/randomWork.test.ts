import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { moveEntries, purgeEntries, restoreEntries, trashEntries } from '@stowgate/client';
import { withFaults } from '@stowgate/dev/server/storeFaults';
import { readBlob } from '@stowgate/server/features/blobs/application/readBlob';
import { sweep } from '@stowgate/server/jobs/sweep';
import { acceptedResult } from '@stowgate/shared';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { download } from '../../support/files';
import { startTestStack } from '../../support/stack';
import { expectUsageExact, storedTree } from '../../support/usage';
import { complete, MB, mkdir, stage } from './steps';

const SEED = Number(process.env.SEED ?? 4);
const RUNS = Number(process.env.RUNS ?? 1);
const ROUNDS = 25;
const EXPECTED_REFUSALS = [
    'quota_exceeded',
    'store_unavailable',
    'not_found',
    'not_ready',
    'conflict',
    'invalid',
    'cancelled',
];

const stack = await startTestStack({
    instances: 2,
    adjust: (parts) => ({ ...parts, blobStore: withFaults(parts.blobStore) }),
});
afterAll(stack.stop);
const store = stack.parts.blobStore;

const refOf = (entry) => ({ kind: 'folderId' in entry ? 'file' : 'folder', id: entry.id });
const only = async (results) => acceptedResult((await results)[0]);

async function send({ person, folder, name, size, model }, onClash, alongside?) {
    const bytes = Buffer.alloc(size, randomUUID());
    const staged = await stage(stack, person, bytes, { folderId: folder.id, name, onClash });
    model.sent.set(staged.uploadId, bytes);
    const [answer] = await Promise.all([complete(person, staged), alongside?.(staged)]);
    model.acknowledged.set(staged.uploadId, acceptedResult(answer).fileId);
}

/** Each step acts on what the tree held when its round began, as a device with a stale list would. */
const STEPS = {
    upload: (step) => send(step, 'keepBoth'),
    replace: (step) =>
        send({ ...step, ...(step.file && { folder: { id: step.file.folderId }, name: step.file.name }) }, 'replace'),
    cancelLate: (step) => send(step, 'keepBoth', (staged) => step.person.call('cancelUpload', { items: [staged] })),
    async cancelAll({ person }) {
        const { uploads } = await person.call('listUploads', {});
        if (uploads.length > 0) await person.call('cancelUpload', { items: uploads });
    },
    mkdir: ({ person, folder, name }) => mkdir(person, folder.id, `${name} folder`),
    rename: ({ person, entry, name }) => entry && person.call('renameEntry', { ...refOf(entry), name }),
    move: ({ person, entry, folder }) => entry && only(moveEntries(person, [refOf(entry)], folder.id)),
    trash: ({ person, entry }) => entry && only(trashEntries(person, [refOf(entry)])),
    restore: ({ person, trashed }) => trashed && only(restoreEntries(person, [refOf(trashed)])),
    restoreVersion: ({ person, version }) =>
        version && person.call('restoreVersion', { fileId: version.fileId, versionId: version.id }),
};

const stepArbitrary = fc.record({
    kind: fc.constantFrom(...Object.keys(STEPS), 'upload', 'move', 'trash', 'restore'),
    name: fc.constantFrom('a.txt', 'A.TXT', 'b.txt', 'a (2).txt'),
    size: fc.integer({ min: 1, max: 0.3 * MB }),
    picks: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
});
const roundsArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }), {
    minLength: ROUNDS,
    maxLength: ROUNDS,
});
const faultsArbitrary = fc.infiniteStream(
    fc.constantFrom('unreachable', 'full', 'lostReply', ...Array(50).fill(undefined)),
);

function choose({ folders, files, fileVersions, isLive }, people, rootId, [who, what, where]) {
    const pick = (choices, number) => choices[number % choices.length];
    const byName = (a, b) => a.name.localeCompare(b.name) || a.updatedAt - b.updatedAt;
    const entries = [...folders.filter(({ parentId }) => parentId), ...files].sort(byName);
    return {
        person: pick(people, who),
        folder: pick(folders.filter((folder) => folder.rootId === rootId && isLive(folder)).sort(byName), where),
        entry: pick(entries.filter(isLive), what),
        file: pick(files.filter(isLive).sort(byName), what),
        trashed: pick(
            entries.filter(({ deletedAt }) => deletedAt),
            what,
        ),
        version: pick(
            fileVersions.toSorted((a, b) => a.sizeBytes - b.sizeBytes),
            what,
        ),
    };
}

function expectNamesUnique({ folders, files, nameClaims }) {
    const named = [...folders.filter(({ parentId }) => parentId), ...files].filter(({ deletedAt }) => !deletedAt);
    expect(new Set(named.map((entry) => `${entry.folderId ?? entry.parentId}/${entry.name.toLowerCase()}`)).size).toBe(
        named.length,
    );
    expect(nameClaims.map(({ holder }) => holder.id).sort()).toEqual(named.map(({ id }) => id).sort());
}

async function expectAllReadsBack(tree, person, { sent, acknowledged }) {
    for (const [uploadId, fileId] of acknowledged) {
        const file = tree.files.find(({ id }) => id === fileId);
        const versions = tree.fileVersions.filter((version) => version.fileId === fileId);
        if (versions.length < 10) expect([file, ...versions].map(({ storageRef }) => storageRef)).toContain(uploadId);
    }
    for (const content of [...tree.files, ...tree.fileVersions]) {
        const blob = tree.blobs.find(({ id }) => id === content.storageRef);
        const bytes = tree.isLive(content)
            ? await download(person, content.id)
            : await buffer(readBlob(stack.parts, blob, { start: 0, end: blob.sizeBytes }));
        expect(bytes.equals(sent.get(content.storageRef))).toBe(true);
    }
}

test(
    'random work on two instances and a failing store keeps usage exact and loses nothing',
    { timeout: 120_000 * RUNS },
    async () => {
        const refusals = new Set();
        const property = fc.asyncProperty(roundsArbitrary, faultsArbitrary, async (rounds, faults) => {
            const company = await newCompany(stack);
            const people = await Promise.all(['ann', 'bob'].map((name) => company.addUser(name, { quotaBytes: MB })));
            const rootId = await company.addSharedFolder(
                'Team',
                people.map((person) => [person, 'upload']),
            );
            await mkdir(people[0], rootId, 'one', 'two', 'three');
            const model = { sent: new Map(), acknowledged: new Map() };

            store.faultFor = () => faults.next().value;
            for (const round of rounds) {
                const tree = await storedTree(stack, company.id);
                expectNamesUnique(tree);
                const outcomes = await Promise.allSettled(
                    round.map(async (step) =>
                        STEPS[step.kind]({ ...step, ...choose(tree, people, rootId, step.picks), model }),
                    ),
                );
                for (const { reason } of outcomes.filter(({ status }) => status === 'rejected')) {
                    if (!EXPECTED_REFUSALS.includes(reason.code)) throw reason;
                    refusals.add(reason.code);
                }
                await expectUsageExact(stack, company.id);
            }
            store.faultFor = () => undefined;

            await sweep(stack.parts);
            const tree = await storedTree(stack, company.id);
            expect(model.acknowledged.size).toBeGreaterThan(0);
            await expectAllReadsBack(tree, people[0], model);

            await purgeEntries(
                people[0],
                [...tree.folders, ...tree.files].filter(({ deletedAt }) => deletedAt).map(refOf),
            );
            const left = await storedTree(stack, company.id);
            expect([...left.folders, ...left.files]).toEqual([...tree.folders, ...tree.files].filter(tree.isLive));
            expectNamesUnique(left);
            await expectUsageExact(stack, company.id);
        });
        await fc.assert(property, { seed: SEED, numRuns: RUNS, unbiased: true, endOnFailure: true });
        expect([...refusals]).toEqual(expect.arrayContaining(['quota_exceeded', 'store_unavailable']));
    },
);
