import { randomUUID } from 'node:crypto';

import { deviceTypeSchema, inGroupsOf, loginResultSchema } from '@stowgate/shared';
import fc from 'fast-check';

import type { TestStack } from './stack';

const FAR_FUTURE = new Date('2100-01-01');

export function loginEvent(companyId: string, at: Date, rest = {}) {
    const [userId, deviceId] = [randomUUID(), randomUUID()];
    return {
        ...{ id: randomUUID(), companyId, at, expireAt: FAR_FUTURE, userId, userName: 'Ann', loginIdTried: 'ann' },
        ...{ result: 'success', deviceId, deviceLabel: 'Pixel 9', deviceType: 'android' },
        ...{ ip: '203.0.113.9', siteName: null, location: 'unknown' },
        ...rest,
    };
}

export function transferEvent(companyId: string, at: Date, rest = {}) {
    return {
        ...{ id: randomUUID(), companyId, at, expireAt: FAR_FUTURE, userId: randomUUID(), userName: 'Ann' },
        ...{ fileName: 'notes.txt', direction: 'upload', deviceType: 'pc', sizeBytes: 1000, viaLink: false },
        ip: '203.0.113.9',
        ...rest,
    };
}

/** The same mix of sign-ins and transfers for the same seed, spread over `spanMs` before `end`. */
export function randomEvents(companyId: string, { count, userCount, end, spanMs, seed }) {
    const people = Array.from({ length: userCount }, () => ({
        userId: randomUUID(),
        devices: Object.fromEntries(deviceTypeSchema.options.map((type) => [type, randomUUID()])),
    }));
    const draw = fc.record({
        ageMs: fc.integer({ min: 0, max: spanMs }),
        person: fc.nat(userCount - 1),
        kind: fc.constantFrom('success', 'success', 'upload', 'upload', 'download', 'download', 'link', 'attempt'),
        result: fc.constantFrom(...loginResultSchema.options),
        deviceType: fc.constantFrom(...deviceTypeSchema.options),
        siteName: fc.constantFrom(null, 'Head office', 'Depot'),
        sizeBytes: fc.nat(),
    });
    return fc
        .sample(draw, { seed, numRuns: count, unbiased: true })
        .map(({ ageMs, person, kind, deviceType, ...drawn }) => {
            const at = new Date(end.getTime() - ageMs);
            const { userId, devices } = people[person];
            const { sizeBytes, siteName } = drawn;
            if (kind === 'link') {
                return transferEvent(companyId, at, {
                    userId: null,
                    userName: null,
                    direction: 'download',
                    deviceType: 'link',
                    viaLink: true,
                    sizeBytes,
                });
            }
            if (kind.endsWith('load'))
                return transferEvent(companyId, at, { userId, direction: kind, deviceType, sizeBytes });
            const result = kind === 'success' ? kind : drawn.result;
            return loginEvent(companyId, at, { userId, result, deviceType, deviceId: devices[deviceType], siteName });
        });
}

export async function storeEvents({ db }: TestStack, events) {
    for (const group of inGroupsOf(500, events)) {
        const batch = db.firestore.batch();
        for (const event of group)
            batch.create(db['result' in event ? 'loginEvents' : 'transferEvents'].doc(event.id), event);
        await batch.commit();
    }
}
