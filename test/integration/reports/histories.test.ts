import { randomUUID } from 'node:crypto';

import { DAY_MS, historyQuery, LOGIN_FAILURES } from '@stowgate/shared';
import { parse } from 'csv-parse/sync';
import { afterAll, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { randomEvents, storeEvents, transferEvent } from '../../support/events';
import { upload } from '../../support/files';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack();
afterAll(stack.stop);
const company = await newCompany(stack);
const { admin } = company;
const ann = await company.addUser('ann', { name: 'Ann Müller' });
const { fileId } = await upload(ann, ann.myBoxId, '見積書.pdf', Buffer.from('quote'));
await ann.call('createLink', { fileId, maxDownloads: 2 });
const seeded = randomEvents(company.id, { count: 400, userCount: 2, end: new Date(), spanMs: 10 * DAY_MS, seed: 3 });
await storeEvents(stack, seeded);

const DATES = {
    from: [new Date(Date.now() - 8 * DAY_MS).toISOString()],
    until: [new Date(Date.now() + DAY_MS).toISOString()],
};
const seededUser = [seeded.find((event) => event.userId).userId];
const FILTERS = {
    loginEvents: {
        userId: seededUser,
        result: ['success', 'failed'],
        deviceType: ['ios'],
        site: ['Depot', ''],
        ...DATES,
    },
    transferEvents: { userId: seededUser, direction: ['upload'], ...DATES },
    shareLinks: { userId: [ann.id], ...DATES },
    auditEvents: { userId: [admin.id], area: ['users'], ...DATES },
};

const combinationsOf = (options) =>
    Object.entries(options).reduce(
        (filters, [key, values]) =>
            filters.flatMap((filter) => [filter, ...values.map((value) => ({ ...filter, [key]: value }))]),
        [{}],
    );

const timeOf = (row) => row.at ?? row.createdAt;
const MATCHES = {
    userId: (row, id) => [row.userId, row.actorId, row.createdBy].includes(id),
    result: (row, result) => (result === 'failed' ? LOGIN_FAILURES.includes(row.result) : row.result === result),
    deviceType: (row, type) => row.deviceType === type,
    site: (row, name) => (row.siteName ?? '') === name,
    direction: (row, direction) => row.direction === direction,
    area: (row, area) => row.area === area,
    from: (row, from) => timeOf(row) >= new Date(from),
    until: (row, until) => timeOf(row) < new Date(until),
};

const exportOf = (history, filter = {}, rest = {}) =>
    admin.call('exportHistory', {
        exportId: randomUUID(),
        history,
        filter,
        timeZone: 'Asia/Tokyo',
        after: null,
        ...rest,
    });

test.each(Object.keys(FILTERS))(
    'every combination of filters on %s gives its first page, newest first',
    async (history) => {
        const all = (await stack.db[history].get()).docs.map((row) => row.data());
        all.sort((a, b) => timeOf(b) - timeOf(a) || (a.id < b.id ? 1 : -1));
        expect(all.length).toBeGreaterThan(0);
        for (const filter of combinationsOf(FILTERS[history])) {
            const page = await admin.client.readQuery({ ...historyQuery(history, company.id, filter), limit: 50 });
            const matching = all.filter((row) =>
                Object.entries(filter).every(([key, value]) => MATCHES[key](row, value)),
            );
            expect(
                page.map(({ id }) => id),
                JSON.stringify(filter),
            ).toEqual(matching.slice(0, 50).map(({ id }) => id));
        }
    },
);

test("an export keeps names as text, and gives times in the viewer's zone", async () => {
    const userId = randomUUID();
    const names = ['=1+1.txt', '@SUM(A1).txt', '<b>x</b>.txt', 'R&D #2 + notes;=v1.pdf', 'a "b", c.txt', 'site 🚧.jpg'];
    const at = (index) => new Date(Date.parse('2026-03-31T16:00:00+09:00') - index);
    await storeEvents(
        stack,
        names.map((fileName, index) => transferEvent(company.id, at(index), { userId, fileName })),
    );

    const march = { from: '2026-03-01T00:00:00+09:00', until: '2026-04-01T00:00:00+09:00' };
    const { csv } = await exportOf('transferEvents', { userId, ...march });
    expect(csv).toMatch(
        /^\uFEFF"Time \(Asia\/Tokyo\)","File",.*\r\n"2026-03-31 16:00:00","'=1\+1.txt","Upload","Ann","PC",1000,/,
    );
    expect(parse(csv, { bom: true, columns: true }).map((row) => row.File)).toEqual([
        "'=1+1.txt",
        "'@SUM(A1).txt",
        ...names.slice(2),
    ]);
});

test('links, sign-ins and activity are exported in words', async () => {
    const firstRow = async (...request) => parse((await exportOf(...request)).csv, { bom: true, columns: true })[0];
    expect(await firstRow('shareLinks')).toMatchObject({
        File: '見積書.pdf',
        User: 'Ann Müller',
        Downloads: '0',
        'Maximum downloads': '2',
        State: 'Active',
    });
    expect(await firstRow('loginEvents', { userId: ann.id })).toMatchObject({
        Result: 'Success',
        'User ID': 'ann',
        'Device type': 'PC',
        Network: 'unregistered',
    });
    expect(await firstRow('auditEvents', { area: 'users' })).toMatchObject({
        By: 'Ada Admin',
        Changes: expect.stringContaining('10 GB'),
    });
});

test('an export is logged once, however often its first page is asked for', async () => {
    const logged = async () => (await stack.db.auditEvents.where('area', '==', 'exports').get()).size;
    const before = await logged();
    const exportId = randomUUID();
    await exportOf('loginEvents', {}, { exportId });
    await exportOf('loginEvents', {}, { exportId });
    expect(await logged()).toBe(before + 1);
});

test("an export holds nothing of another company's, and refuses an unknown time zone", async () => {
    const other = await newCompany(stack);
    expect(await exportOf('loginEvents', { userId: other.admin.id })).toMatchObject({ rowCount: 0 });
    await expect(exportOf('loginEvents', {}, { timeZone: 'Mars/Olympus' })).rejects.toThrow(
        'That time zone is not known',
    );
});

test('every log row expires a year after it was written', async () => {
    for (const log of ['loginEvents', 'transferEvents', 'auditEvents']) {
        const [row] = (await stack.db[log].where('ip', '==', '127.0.0.1').limit(1).get()).docs.map((event) =>
            event.data(),
        );
        expect([365, 366]).toContain(Math.round((row.expireAt - row.at) / DAY_MS));
    }
});
