import { randomUUID } from 'node:crypto';

import {
    DEFAULT_QUOTA_BYTES,
    labelSchema,
    newUserSchema,
    parseOrRefuse,
    Refusal,
    type Company,
    type Policy,
} from '@stowgate/shared';
import { z } from 'zod';

import { retryLostRaces } from '../../../infrastructure/contention';
import { derivedId } from '../../../infrastructure/derivedId';
import type { ServerParts } from '../../../parts';
import { policyFacts, target } from '../domain/auditFacts';
import { createMissingAccounts } from '../infrastructure/firebaseAccounts';
import { operatorChange } from './change';
import { prepareAccount, writeAccount } from './newAccount';

export const STARTING_POLICY: Policy = {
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

export const newCompanySchema = z.object({
    code: z
        .string()
        .trim()
        .toLowerCase()
        .regex(/^[a-z0-9][a-z0-9-]{1,31}$/, 'A company ID is 2 to 32 letters, digits and hyphens'),
    name: labelSchema,
    admin: newUserSchema.pick({ loginId: true, name: true, email: true, password: true }),
});

/** A company with one admin and nothing else. */
export async function createCompany(
    parts: ServerParts,
    input: z.input<typeof newCompanySchema>,
): Promise<{ companyId: string; adminId: string }> {
    const { db, auth, clock } = parts;
    const { code, name, admin } = parseOrRefuse(newCompanySchema, input);
    // The id follows from the code, which is what keeps codes unique.
    const company: Company = { ...STARTING_POLICY, id: derivedId('company', code), code, name, createdAt: clock.now() };
    const account = await prepareAccount(parts, company, {
        ...admin,
        userId: randomUUID(),
        role: 'admin',
        groupId: null,
        quotaBytes: DEFAULT_QUOTA_BYTES,
        accessEndsAt: null,
    });

    // Firebase goes first, because its account can be taken back and a committed company cannot.
    await createMissingAccounts(auth, [account.user]);
    try {
        await retryLostRaces(() =>
            db.firestore.runTransaction(async (transaction) => {
                const ref = db.companies.doc(company.id);
                if ((await transaction.get(ref)).exists) {
                    throw new Refusal('conflict', `The company ID "${code}" is already in use`, { field: 'code' });
                }
                const change = operatorChange(parts, transaction, company);
                transaction.create(ref, company);
                const after = { 'Company ID': code, ...policyFacts(company) };
                change.log({ area: 'policy', action: 'Created company', ...target(company), after });
                writeAccount(parts, change, account, new Map());
            }),
        );
    } catch (error) {
        await auth.deleteUser(account.user.authUid);
        throw error;
    }
    return { companyId: company.id, adminId: account.user.id };
}
