import type { Client } from '@stowgate/client';
import { DEFAULT_QUOTA_BYTES, IMPORT_BATCH_ROWS, inGroupsOf } from '@stowgate/shared';
import pLimit from 'p-limit';

import { PEOPLE, type LoginId } from './people';
import { demoId, FIRST_PASSWORD, firstSignIn, type Staff } from './seedCompany';

const SIGN_INS_AT_ONCE = 4;

/** Any number of further employees in the demo company, each signed in. */
export async function seedCrowd(serverUrl: string, admin: Client, count: number): Promise<Staff[LoginId][]> {
    const users = Array.from({ length: count }, (_user, number) => ({
        userId: demoId(`staff${number}`),
        loginId: `staff${number}`,
        name: `Employee ${number}`,
        email: `staff${number}@harborandpine.example`,
        password: FIRST_PASSWORD,
        role: 'user' as const,
        groupId: demoId('Design'),
        quotaBytes: DEFAULT_QUOTA_BYTES,
    }));
    for (const create of inGroupsOf(IMPORT_BATCH_ROWS, users)) await admin.call('importUsers', { create, update: [] });
    return pLimit(SIGN_INS_AT_ONCE).map(users, async ({ userId, loginId }) => ({
        userId,
        client: await firstSignIn(serverUrl, loginId, PEOPLE.kenji.device),
    }));
}
