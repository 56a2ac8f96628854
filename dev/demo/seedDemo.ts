import { randomUUID } from 'node:crypto';

import { connect, writePresence } from '@stowgate/client/live';

import type { Stack } from '../stack/startStack';
import { DEMO_COMPANY, DEMO_PASSWORD } from './people';
import { seedCompany } from './seedCompany';
import { seedFiles } from './seedFiles';
import { seedHistory } from './seedHistory';

/** Makes the demo company in an empty database, and leaves any other as it is. */
export async function seedDemo(stack: Pick<Stack, 'parts' | 'serverUrl'>): Promise<void> {
    if (!(await stack.parts.db.companies.limit(1).get()).empty) return;
    console.log('Making the demo company…');
    const { companyId, staff } = await seedCompany(stack);
    await seedFiles(staff);
    await seedHistory(stack.parts, companyId, staff);
    await seedOfficePc(stack.serverUrl);
    await staff.admin.client.call('lockUser', { userId: staff.owen.userId });
    await Promise.all(Object.values(staff).map(({ client }) => client.close()));
}

/** A PC whose agent has run and stopped. */
async function seedOfficePc(serverUrl: string): Promise<void> {
    const pc = await connect({ serverUrl });
    const device = { fingerprint: randomUUID(), name: 'STUDIO-PC-04', type: 'pc' } as const;
    const { token } = await pc.call('signIn', {
        company: DEMO_COMPANY.code,
        user: 'maya',
        password: DEMO_PASSWORD,
        device,
    });
    await pc.session.begin(token);
    const { deviceId } = await pc.call('registerPc', { relayChannel: randomUUID() });
    await writePresence(pc, deviceId, false);
    await pc.close();
}
