import {
    HOUR_MS,
    LOGIN_FAILURES,
    type HourCounts,
    type LoginEvent,
    type Tally,
    type TransferEvent,
} from '@stowgate/shared';

import { startOfSpan } from './spans';

const NO_COUNTS: HourCounts = { signIns: 0, failures: 0, uploads: 0, downloads: 0, uploadBytes: 0, downloadBytes: 0 };
const NOTHING: Tally = {
    hours: {},
    userIds: [],
    deviceIds: { ios: [], android: [], pc: [] },
    networks: [],
    failures: [],
};

/** A user is active who signed in or moved a file. A network counts every attempt, refused ones too. */
export function tallyOf(event: LoginEvent | TransferEvent): Tally {
    const during = (counts: Partial<HourCounts>): Tally['hours'] => ({
        [startOfSpan(event.at.getTime(), HOUR_MS)]: { ...NO_COUNTS, ...counts },
    });
    const userIds = event.userId ? [event.userId] : [];
    if ('direction' in event) {
        const { direction, sizeBytes } = event;
        const counts =
            direction === 'upload'
                ? { uploads: 1, uploadBytes: sizeBytes }
                : { downloads: 1, downloadBytes: sizeBytes };
        return { ...NOTHING, userIds, hours: during(counts) };
    }
    const { result, siteName, deviceType, deviceId } = event;
    const attempt = { ...NOTHING, networks: [{ siteName, count: 1 }] };
    if (LOGIN_FAILURES.includes(result)) {
        return { ...attempt, hours: during({ failures: 1 }), failures: [{ result, count: 1 }] };
    }
    if (result !== 'success') return attempt;
    const deviceIds = { ...NOTHING.deviceIds, [deviceType]: deviceId ? [deviceId] : [] };
    return { ...attempt, userIds, deviceIds, hours: during({ signIns: 1 }) };
}

/** Networks and failures come out with the largest first. */
export function sumTallies(tallies: Tally[]): Tally {
    const distinct = (idsOf: (tally: Tally) => string[]): string[] => [...new Set(tallies.flatMap(idsOf))];
    const hours: Tally['hours'] = {};
    for (const [hour, counts] of tallies.flatMap((tally) => Object.entries(tally.hours))) {
        const sum = (hours[hour] ??= { ...NO_COUNTS });
        for (const figure of Object.keys(sum) as (keyof HourCounts)[]) sum[figure] += counts[figure];
    }
    return {
        hours,
        userIds: distinct((tally) => tally.userIds),
        deviceIds: {
            ios: distinct((tally) => tally.deviceIds.ios),
            android: distinct((tally) => tally.deviceIds.android),
            pc: distinct((tally) => tally.deviceIds.pc),
        },
        networks: sumBy(
            'siteName',
            tallies.flatMap((tally) => tally.networks),
        ),
        failures: sumBy(
            'result',
            tallies.flatMap((tally) => tally.failures),
        ),
    };
}

export function idCountOf({ userIds, deviceIds }: Tally): number {
    return userIds.length + Object.values(deviceIds).flat().length;
}

function sumBy<Entry extends { count: number }>(key: keyof Entry, entries: Entry[]): Entry[] {
    const sums = new Map<unknown, Entry>();
    for (const entry of entries)
        sums.set(entry[key], { ...entry, count: entry.count + (sums.get(entry[key])?.count ?? 0) });
    return [...sums.values()].sort((a, b) => b.count - a.count);
}
