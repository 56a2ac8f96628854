import { randomUUID } from 'node:crypto';

import { BYTES_PER_GB, type Company, type NewUser, type Policy } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { operatorAt } from '../../audit/application/eventLog';
import { createUser } from './createUser';

const STARTING_POLICY: Policy = {
    pwMinLen: 10,
    pwClasses: 2,
    pwExpiryDays: 0,
    pwHistory: 3,
    deviceMode: 'open',
    networkEnforce: false,
    remoteAccess: true,
    secondFactor: 'optional',
    blockScreenshots: false,
    idleMinutes: 0,
};

export interface NewCompany {
    code: string;
    name: string;
    admin: Pick<NewUser, 'loginId' | 'name' | 'email' | 'password'>;
}

export async function createCompany(
    parts: ServerParts,
    { code, name, admin }: NewCompany,
): Promise<{ companyId: string; adminId: string }> {
    const company: Company = { ...STARTING_POLICY, id: randomUUID(), code, name, createdAt: parts.clock.now() };
    await parts.db.companies.doc(company.id).create(company);
    const adminId = randomUUID();
    await createUser(parts, company, operatorAt(company.id), {
        ...admin,
        userId: adminId,
        role: 'admin',
        groupId: null,
        quotaBytes: 10 * BYTES_PER_GB,
        accessEndsAt: null,
    });
    return { companyId: company.id, adminId };
}
