import { loginNameId, type CallInput, type ImportPlan } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { planRows } from '../domain/planRows';
import { readRows } from '../domain/readRows';
import { readUserSheet } from '../domain/userSheet';

export async function planUserImport(
    { db, clock }: ServerParts,
    { company, user: importer }: Caller,
    { csvBase64, timeZone }: CallInput<'planUserImport'>,
): Promise<ImportPlan> {
    const sheet = readUserSheet(Buffer.from(csvBase64, 'base64'));
    const groups = (await db.groups.where('companyId', '==', company.id).get()).docs.map((group) => group.data());
    const rows = readRows(sheet.rows, groups, timeZone);

    const loginIds = rows.flatMap(({ values }) => values.loginId ?? []);
    const names = await readAll(
        db,
        loginIds.map((loginId) => db.loginNames.doc(loginNameId(company.id, loginId))),
    );
    const users = await readAll(
        db,
        names.flatMap((name) => (name ? db.users.doc(name.userId) : [])),
    );
    const usersByLoginId = new Map(users.filter((user) => user !== undefined).map((user) => [user.loginId, user]));

    const directory = { company, groups, usersByLoginId, timeZone, importerId: importer.id, now: clock.now() };
    return { rows: planRows(rows, directory), ignoredColumns: sheet.ignoredColumns };
}
