import { randomInt, randomUUID } from 'node:crypto';

import { logLogin, logTransfer } from '@stowgate/server/features/audit/application/eventLog';
import type { ServerParts } from '@stowgate/server/parts';
import { DAY_MS, MINUTE_MS } from '@stowgate/shared';

import { PEOPLE, SITES, type LoginId } from './people';
import type { Staff } from './seedCompany';

const HISTORY_DAYS = 30;
const NETWORKS = [...SITES, ...SITES.slice(0, 1), { name: null, prefix: '192.0.2', location: 'Bath, GB' }];
const FILE_NAMES = [
    'Design brief.pdf',
    'Floor plans 10.pdf',
    'Street elevation.png',
    'Cash flow.csv',
    'Site model.ifc',
];

const anyOf = <Item>(items: Item[]): Item => items[randomInt(items.length)] as Item;

/** A month of working days. The past cannot be made through calls, so it goes through the server's own log writers. */
export async function seedHistory(parts: ServerParts, companyId: string, staff: Staff): Promise<void> {
    const batch = parts.db.firestore.batch();
    const devices = (await parts.db.devices.get()).docs.map((device) => device.data());
    for (const loginId of Object.keys(staff) as LoginId[]) {
        const { userId } = staff[loginId];
        const { name: userName, device } = PEOPLE[loginId];
        const deviceId = devices.find((known) => known.userId === userId && known.type === device.type)?.id ?? null;

        for (let daysAgo = 0; daysAgo < HISTORY_DAYS; daysAgo += 1) {
            const arrival = new Date(Date.now() - daysAgo * DAY_MS);
            arrival.setHours(randomInt(7, 13), randomInt(60));
            const isWeekend = arrival.getDay() % 6 === 0;
            if (arrival > new Date() || randomInt(10) >= (isWeekend ? 1 : 8)) continue;

            const minutesIn = (minutes: number): ServerParts => ({
                ...parts,
                clock: { now: () => new Date(Math.min(arrival.getTime() + minutes * MINUTE_MS, Date.now())) },
            });
            const { name: siteName, prefix, location } = anyOf(NETWORKS);
            const visitor = {
                companyId,
                userId,
                userName,
                deviceType: device.type,
                ip: `${prefix}.${randomInt(2, 60)}`,
            };
            const attempt = {
                ...visitor,
                loginIdTried: loginId,
                deviceId,
                deviceLabel: device.name,
                siteName,
                location,
            };
            if (randomInt(6) === 0) logLogin(minutesIn(-1), batch, { ...attempt, result: 'bad_password' });
            logLogin(minutesIn(0), batch, { ...attempt, result: 'success' });
            for (let left = randomInt(6); left > 0; left -= 1) {
                const file = { fileName: anyOf(FILE_NAMES), sizeBytes: randomInt(40_000, 60_000_000) };
                const direction = randomInt(3) === 0 ? 'upload' : 'download';
                logTransfer(minutesIn(randomInt(420)), batch, {
                    ...visitor,
                    ...file,
                    id: randomUUID(),
                    direction,
                    viaLink: false,
                });
            }
        }
    }
    await batch.commit();
}
