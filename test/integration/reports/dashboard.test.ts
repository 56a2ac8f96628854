import { sweep } from '@stowgate/server/jobs/sweep';
import { collections, DAY_MS, HOUR_MS, MINUTE_MS } from '@stowgate/shared';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { newCompany } from '../../support/company';
import { loginEvent, randomEvents, storeEvents, transferEvent } from '../../support/events';
import { startTestStack } from '../../support/stack';

// HISTORY_EVENTS=100000 is the full size.
const EVENT_COUNT = Number(process.env.HISTORY_EVENTS ?? 2_500);
const HOURS = { '24h': 24, '7d': 168, '30d': 720 };
// Far enough ahead that the sign-ins which set a company up lie outside every period.
const NOW = new Date(Math.floor(Date.now() / DAY_MS + 60) * DAY_MS + 13 * HOUR_MS + 20 * MINUTE_MS);

const stack = await startTestStack({ instances: 2 });
afterAll(stack.stop);
beforeEach(stack.clock.reset);

const startOfPeriod = (period, now) =>
    new Date(now.getTime() - (now.getTime() % HOUR_MS) - (HOURS[period] - 1) * HOUR_MS);

function recount(events, from) {
    const inside = events.filter(({ at }) => at >= from);
    const logins = inside.filter((event) => event.result);
    const successes = logins.filter(({ result }) => result === 'success');
    const failed = logins.filter(({ result }) => !['success', 'code_required', 'device_pending'].includes(result));
    const moved = (direction) => inside.filter((event) => event.direction === direction);
    const bytes = (direction) => moved(direction).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const distinct = (rows, key) => new Set(rows.map((row) => row[key]).filter(Boolean)).size;
    const countBy = (rows, key) =>
        rows.reduce((counts, row) => ({ ...counts, [row[key]]: (counts[row[key]] ?? 0) + 1 }), {});
    const devicesOf = (type) =>
        distinct(
            successes.filter(({ deviceType }) => deviceType === type),
            'deviceId',
        );
    return {
        from,
        activeUsers: distinct([...successes, ...moved('upload'), ...moved('download')], 'userId'),
        devices: { ios: devicesOf('ios'), android: devicesOf('android'), pc: devicesOf('pc') },
        networks: countBy(logins, 'siteName'),
        causes: countBy(failed, 'result'),
        totals: [
            successes.length,
            failed.length,
            moved('upload').length,
            moved('download').length,
            bytes('upload'),
            bytes('download'),
        ],
    };
}

async function figuresOf(company, period) {
    const { from, userIds, devices, networks, failures, hours } = await company.admin.call('dashboard', { period });
    const total = (figure) => Object.values(hours).reduce((sum, counts) => sum + counts[figure], 0);
    return {
        from,
        activeUsers: userIds.length,
        devices,
        networks: Object.fromEntries(networks.map(({ siteName, count }) => [siteName, count])),
        causes: Object.fromEntries(failures.map(({ result, count }) => [result, count])),
        totals: ['signIns', 'failures', 'uploads', 'downloads', 'uploadBytes', 'downloadBytes'].map(total),
    };
}

async function expectRecount(company, events) {
    const now = stack.clock.now();
    const answers = await Promise.all(Object.keys(HOURS).map((period) => figuresOf(company, period)));
    expect(answers).toEqual(Object.keys(HOURS).map((period) => recount(events, startOfPeriod(period, now))));
}

/** Every document that the server or a client reads is parsed by its collection's schema. */
async function documentsReadBy(work) {
    const spies = Object.values(collections).map((schema) => vi.spyOn(schema, 'parse'));
    await work();
    const ids = spies.flatMap((spy) => spy.mock.calls.map(([document]) => document.id));
    vi.restoreAllMocks();
    return new Set(ids).size;
}

test('the figures equal a plain recount, at the edges of each period and as time goes on', async () => {
    const [company, other] = [await newCompany(stack), await newCompany(stack)];
    const edges = Object.keys(HOURS)
        .flatMap((period) => [
            startOfPeriod(period, NOW).getTime(),
            Math.ceil(startOfPeriod(period, NOW).getTime() / DAY_MS) * DAY_MS,
        ])
        .flatMap((edgeMs) => [new Date(edgeMs - 1), new Date(edgeMs)])
        .flatMap((at) => [loginEvent(company.id, at), transferEvent(company.id, at)]);
    const events = [
        ...edges,
        ...randomEvents(company.id, { count: 600, userCount: 80, end: NOW, spanMs: 33 * DAY_MS, seed: 1 }),
    ];
    await storeEvents(stack, [...events, loginEvent(other.id, NOW)]);
    stack.clock.set(NOW);
    await expectRecount(company, events);

    // Some of these are too young to be rolled up at first, and must not be counted again once they are.
    for (const [seed, stepMs] of [3 * MINUTE_MS, 45 * MINUTE_MS, 11 * HOUR_MS].entries()) {
        stack.clock.advance(stepMs);
        const later = randomEvents(company.id, {
            count: 40,
            userCount: 9,
            end: stack.clock.now(),
            spanMs: stepMs,
            seed,
        });
        await storeEvents(stack, later);
        events.push(...later);
        await Promise.all([expectRecount(company, events), sweep(stack.parts)]);
    }
});

test('a long history costs the dashboard few reads, and all of it is exported', { timeout: 900_000 }, async () => {
    const company = await newCompany(stack);
    const end = new Date(NOW.getTime() - 5 * MINUTE_MS);
    const events = randomEvents(company.id, { count: EVENT_COUNT, userCount: 500, end, spanMs: 30 * DAY_MS, seed: 2 });
    // More rows of one moment than a step of the roll-up or a page of an export holds.
    events.push(...Array.from({ length: 5_050 }, () => transferEvent(company.id, end, { userId: company.admin.id })));
    await storeEvents(stack, events);
    stack.clock.set(NOW);
    // A sweep stops after a minute, however slow the machine, but always rolls up one step of 4,000 events.
    for (let swept = 0; swept < events.length; swept += 4_000) await sweep(stack.parts);

    expect(await documentsReadBy(() => company.admin.call('dashboard', { period: '30d' }))).toBeLessThan(60);
    await expectRecount(company, events);

    for (const [history, field] of [
        ['loginEvents', 'result'],
        ['transferEvents', 'direction'],
    ]) {
        const request = {
            exportId: crypto.randomUUID(),
            history,
            timeZone: 'UTC',
            filter: { from: new Date(Date.now() + DAY_MS).toISOString() },
        };
        const lines = [];
        let after = null;
        do {
            const page = await company.admin.call('exportHistory', { ...request, after });
            lines.push(...page.csv.trimEnd().split('\r\n'));
            after = page.next;
        } while (after);
        const expected = events.filter((event) => event[field]).map(({ at }) => `"${at.toISOString()}"`);
        expect(lines.slice(1).map((line) => line.split(',').at(-1))).toEqual(expected.sort().reverse());
    }
});
