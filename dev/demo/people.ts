import type { DeviceIdentity, Right, Role } from '@stowgate/shared';

export const DEMO_COMPANY = { code: 'harbor', name: 'Harbor & Pine Architects' };
export const DEMO_PASSWORD = 'Harbor-demo-2027';

export const GROUPS = {
    Design: { canCreateLink: true, canCreateFolder: true },
    Office: { canCreateLink: true, canCreateFolder: true },
    Finance: { canCreateLink: false, canCreateFolder: true },
    Interns: { canCreateLink: false, canCreateFolder: false },
};

export interface DemoPerson {
    name: string;
    role: Role;
    group: keyof typeof GROUPS | null;
    quotaGb: number;
    device: Pick<DeviceIdentity, 'name' | 'type'>;
}

const IPHONE = { name: 'iPhone 16', type: 'ios' } as const;
const PIXEL = { name: 'Pixel 9', type: 'android' } as const;
const BROWSER = { name: 'Browser on Windows', type: 'pc' } as const;

export const PEOPLE = {
    admin: { name: 'Dana Whitlock', role: 'admin', group: 'Office', quotaGb: 10, device: BROWSER },
    maya: { name: 'Maya Okafor', role: 'user', group: 'Design', quotaGb: 12, device: IPHONE },
    tomas: { name: 'Tomás Ferreira', role: 'user', group: 'Finance', quotaGb: 5, device: PIXEL },
    ingrid: { name: 'Ingrid Solberg', role: 'user', group: 'Design', quotaGb: 20, device: IPHONE },
    kenji: { name: 'Kenji Watanabe', role: 'user', group: 'Design', quotaGb: 20, device: BROWSER },
    priya: { name: 'Priya Raman', role: 'user', group: 'Office', quotaGb: 5, device: PIXEL },
    owen: { name: 'Owen Gallagher', role: 'user', group: 'Interns', quotaGb: 1, device: PIXEL },
    lena: { name: 'Lena Brandt', role: 'guest', group: null, quotaGb: 1, device: BROWSER },
} satisfies Record<string, DemoPerson>;
export type LoginId = keyof typeof PEOPLE;

export const SHARED_FOLDERS = {
    'Company handbook': { Office: 'upload', Design: 'download', Finance: 'download', Interns: 'download' },
    'Quayside Library': { Design: 'upload', Office: 'download', Interns: 'view', lena: 'download' },
    Accounts: { Finance: 'upload', admin: 'download', maya: 'view' },
} satisfies Record<string, Partial<Record<LoginId | keyof typeof GROUPS, Right>>>;

/** Their addresses are the ranges set aside for documentation. */
export const SITES = [
    { name: 'Bristol studio', prefix: '203.0.113', location: 'Bristol, GB' },
    { name: 'Oslo studio', prefix: '198.51.100', location: 'Oslo, NO' },
];

export const DEMO_LOGINS = (['admin', 'maya', 'tomas', 'lena'] as const).map((user) => ({
    company: DEMO_COMPANY.code,
    user,
    password: DEMO_PASSWORD,
    role: PEOPLE[user].role,
}));
