import { createCompany } from '@stowgate/server/features/admin/application/createCompany';

import type { Stack } from '../stack/startStack';

export async function seedDemo({ parts }: Stack): Promise<void> {
    if (!(await parts.db.companies.limit(1).get()).empty) return;
    const admin = {
        loginId: 'admin',
        name: 'Dana Whitlock',
        email: 'dana@harbor.example',
        password: 'Harbor-admin-2027',
    };
    await createCompany(parts, { code: 'harbor', name: 'Harbor & Pine', admin });
}
