import type { Client } from '@stowgate/client';
import { connect } from '@stowgate/client/live';
import { createCompany } from '@stowgate/server/features/admin/application/createCompany';
import { derivedId } from '@stowgate/server/infrastructure/derivedId';
import { BYTES_PER_GB, DAY_MS } from '@stowgate/shared';

import type { Stack } from '../stack/startStack';
import {
    DEMO_COMPANY,
    DEMO_PASSWORD,
    GROUPS,
    PEOPLE,
    SHARED_FOLDERS,
    SITES,
    type DemoPerson,
    type LoginId,
} from './people';

export const FIRST_PASSWORD = 'First-day-at-Harbor-1';

export type Staff = Record<LoginId, { userId: string; client: Client }>;

export const demoId = (name: string): string => derivedId('demo', name);

export async function firstSignIn(serverUrl: string, user: string, kind: DemoPerson['device']): Promise<Client> {
    const client = await connect({ serverUrl });
    const login = { company: DEMO_COMPANY.code, user, password: FIRST_PASSWORD, newPassword: DEMO_PASSWORD };
    const device = { ...kind, fingerprint: demoId(user) };
    await client.session.begin((await client.call('changeExpiredPassword', { ...login, device })).token);
    return client;
}

/** Sets the company up as its admin would, and takes each person through their first password change. */
export async function seedCompany({
    parts,
    serverUrl,
}: Pick<Stack, 'parts' | 'serverUrl'>): Promise<{ companyId: string; staff: Staff }> {
    const identityOf = (loginId: LoginId): { loginId: string; name: string; email: string } => ({
        loginId,
        name: PEOPLE[loginId].name,
        email: `${loginId}@harborandpine.example`,
    });

    const { companyId, adminId } = await createCompany(parts, {
        ...DEMO_COMPANY,
        admin: { ...identityOf('admin'), password: FIRST_PASSWORD },
    });
    const idOf = (name: string): string => (name === 'admin' ? adminId : demoId(name));
    const admin = await firstSignIn(serverUrl, 'admin', PEOPLE.admin.device);
    for (const [name, permissions] of Object.entries(GROUPS)) {
        await admin.call('saveGroup', { ...permissions, name, groupId: idOf(name) });
    }
    for (const { name, prefix } of SITES)
        await admin.call('saveSite', { siteId: idOf(name), name, ranges: `${prefix}.0/24` });

    const staff: Partial<Staff> = {};
    for (const loginId of Object.keys(PEOPLE) as LoginId[]) {
        const { role, group, quotaGb, device } = PEOPLE[loginId];
        const userId = idOf(loginId);
        const accessEndsAt = role === 'guest' ? new Date(Date.now() + 365 * DAY_MS) : null;
        const profile = {
            ...identityOf(loginId),
            userId,
            role,
            accessEndsAt,
            groupId: group && idOf(group),
            quotaBytes: quotaGb * BYTES_PER_GB,
        };
        if (loginId === 'admin') await admin.call('updateUser', profile);
        else await admin.call('createUser', { ...profile, password: FIRST_PASSWORD });
        staff[loginId] = {
            userId,
            client: loginId === 'admin' ? admin : await firstSignIn(serverUrl, loginId, device),
        };
    }

    for (const [name, rights] of Object.entries(SHARED_FOLDERS)) {
        const members = Object.entries(rights).map(([member, right]) => ({
            principalType: member in GROUPS ? ('group' as const) : ('user' as const),
            principalId: idOf(member),
            right,
        }));
        await admin.call('saveSharedFolder', { folderId: idOf(name), name, members });
    }
    return { companyId, staff: staff as Staff };
}
