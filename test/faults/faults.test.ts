import { restoreEntries } from '@stowgate/client';
import { sweep } from '@stowgate/server/jobs/sweep';
import { verify } from '@stowgate/server/operator/verify/verify';
import { BYTES_PER_GB, DAY_MS, IDLE_UPLOAD_DAYS } from '@stowgate/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { download } from '../support/files';
import { startTestStack, type TestStack } from '../support/stack';
import { expectUsageExact, storedTree } from '../support/usage';
import { TIGHT_QUOTA_BYTES } from './lane';
import { newReport, type Report } from './report';
import { startServers, type Servers } from './servers';
import { blobsInStore, STORE_NAME, withChosenStore } from './store';
import { runStorm, SEED, stillToCome, STORM_LIMIT_MS } from './storm';

let stack: TestStack;
let servers: Servers;
let report: Report;
let storm: Awaited<ReturnType<typeof runStorm>>;
let othersBlobs: Set<string>;

const stored = async (name: string) => (await stack.db[name].get()).docs.map((document) => document.data());

beforeAll(async () => {
    stack = await startTestStack({ instances: 0, adjust: withChosenStore });
    othersBlobs = new Set(await blobsInStore(stack.settings.blobDir));
    report = newReport(stack.dir);
    servers = await startServers(stack, report);
    storm = await runStorm(stack, servers, report);

    const { faults, setbacks, work } = report;
    const figures = { faults: faults.counts(), setbacks: setbacks.counts(), work: work.counts() };
    const heading = `Seed ${SEED}, store ${STORE_NAME}, ${faults.total()} faults`;
    process.stdout.write(`${heading}\n${JSON.stringify(figures, null, 2)}\n`);
}, 2 * STORM_LIMIT_MS);

afterAll(async () => {
    await servers?.stop();
    for (const { id } of await stored('blobs')) await stack.parts.blobStore.remove(id);
    await stack.stop();
}, STORM_LIMIT_MS);

// These judge the one storm, in this order: the last two sweep and download, which the others must not see.

test('no client got a wrong answer, and nothing crashed', () => {
    expect(report.problems.map(({ stack }) => stack)).toEqual([]);
});

test('every kind of fault struck, and every kind of work got done', () => {
    expect(stillToCome(report)).toEqual([]);
});

test('the files are those that were acknowledged, each with its last content and in or out of Trash', async () => {
    const { files, isLive } = await storedTree(stack, storm.company.id);
    const told = [...storm.ledger.files].map(({ id, name, contents, inTrash, folder }) =>
        [id, name, contents.at(-1).id, !inTrash && !folder.inTrash].join(' '),
    );
    expect(files.map((file) => [file.id, file.name, file.storageRef, isLive(file)].join(' ')).sort()).toEqual(
        told.sort(),
    );
});

test('usage is the sum of live files', () => expectUsageExact(stack, storm.company.id));

test('the tight quota was never passed', () => {
    expect(storm.tightPeakBytes).toBeGreaterThan(0);
    expect(storm.tightPeakBytes).toBeLessThanOrEqual(TIGHT_QUOTA_BYTES);
});

test('each transfer has exactly one log row', async () => {
    const lines = (rows) => rows.map((row) => `${row.fileName} ${row.direction} ${row.sizeBytes} ${row.userId}`).sort();
    expect(lines(await stored('transferEvents'))).toEqual(lines(storm.ledger.transfers));
});

test('each link gave out and counted its limit, and no more', async () => {
    const [links, downloads] = [await stored('shareLinks'), await stored('linkDownloads')];
    expect(links).toHaveLength(storm.ledger.links.length);
    for (const { id, maxDownloads, granted } of storm.ledger.links) {
        expect({
            granted,
            counted: links.find((link) => link.id === id).downloads,
            receipts: downloads.filter(({ linkId }) => linkId === id).length,
        }).toEqual({ granted: maxDownloads, counted: maxDownloads, receipts: maxDownloads });
    }
});

test("the operator's verify finds nothing", { timeout: STORM_LIMIT_MS }, async () => {
    expect((await verify(stack.parts)).findings).toEqual([]);
});

test('a sweep leaves no stray blob, and has removed no live one', { timeout: STORM_LIMIT_MS }, async () => {
    stack.clock.advance((IDLE_UPLOAD_DAYS + 1) * DAY_MS);
    await sweep(stack.parts);

    const kept = [...storm.ledger.files].flatMap(({ contents }) => contents);
    const idsOf = (blobs) => blobs.map(({ id }) => id).sort();
    const inStore = (await blobsInStore(stack.settings.blobDir)).filter((id) => !othersBlobs.has(id));
    expect(inStore.sort()).toEqual(idsOf(kept.filter(({ bytes }) => bytes.length > 0)));
    expect(idsOf(await stored('blobs'))).toEqual(idsOf(kept));
    await expectUsageExact(stack, storm.company.id);
});

test('every acknowledged file reads back, with its versions and from Trash', { timeout: STORM_LIMIT_MS }, async () => {
    const { company, ann, bob, ledger } = storm;
    const files = [...ledger.files];
    const folders = [...new Set(files.map(({ folder }) => folder))];
    const trashed = (kind, entries) => entries.filter(({ inTrash }) => inTrash).map(({ id }) => ({ kind, id }));
    await stack.db.users.doc(bob.id).update({ quotaBytes: BYTES_PER_GB });
    await restoreEntries(ann.client, [...trashed('folder', folders), ...trashed('file', files)]);

    await Promise.all(
        files.flatMap(({ id, name, contents }) =>
            contents.map(async ({ id: versionId, bytes }) => {
                expect(bytes.equals(await download(ann, id, { versionId })), name).toBe(true);
            }),
        ),
    );
    await expectUsageExact(stack, company.id);
});
