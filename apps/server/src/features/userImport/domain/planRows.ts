import { randomBytes, randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import {
    DEFAULT_QUOTA_BYTES,
    formatDate,
    generatePassword,
    IMPORT_HEADERS,
    passwordRules,
    quotaInGb,
    ROLE_LABELS,
    roleFault,
    type Company,
    type Group,
    type PlannedRow,
    type Profile,
    type User,
} from '@stowgate/shared';

import type { ReadRow } from './readRows';

interface Directory {
    company: Company;
    groups: Group[];
    usersByLoginId: Map<string, User>;
    importerId: string;
    timeZone: string;
    now: Date;
}

/** What each row would do. For someone who exists, an empty cell keeps what they have and a password is not used. */
export function planRows(rows: ReadRow[], directory: Directory): PlannedRow[] {
    const firstLines = new Map(rows.toReversed().map(({ values, line }) => [values.loginId, line]));
    return rows.map((row) => {
        const { loginId } = row.values;
        if (!loginId || row.faults.length > 0) return faulty(row, row.faults);
        if (firstLines.get(loginId) !== row.line)
            return faulty(row, [`Row ${firstLines.get(loginId)} has the same user ID`]);
        const existing = directory.usersByLoginId.get(loginId);
        return existing ? planUpdate(row, existing, directory) : planCreation(row, loginId, directory);
    });
}

function faulty({ line, label }: ReadRow, notes: string[]): PlannedRow {
    return { line, label, notes, outcome: 'fault' };
}

function planCreation(row: ReadRow, loginId: string, directory: Directory): PlannedRow {
    const { name = '', email = '', password = generatePassword(directory.company, randomBytes), ...given } = row.values;
    const defaults = { quotaBytes: DEFAULT_QUOTA_BYTES, groupId: null, role: 'user', accessEndsAt: null } as const;
    const user = { ...defaults, ...given, userId: randomUUID(), loginId, name, email, password };
    const faults = [
        ...(['name', 'email'] as const).flatMap((column) =>
            user[column] ? [] : `${IMPORT_HEADERS[column]} is missing`,
        ),
        ...passwordRules(directory.company, password).flatMap((rule) => (rule.met ? [] : `Password: ${rule.text}`)),
        ...accessFaults(user, user, directory),
    ];
    if (faults.length > 0) return faulty(row, faults);
    const { role, groupId, quotaBytes, accessEndsAt } = inWords(user, directory);
    const summary = [role, user.accessEndsAt ? `until ${accessEndsAt}` : groupId, quotaBytes, email].join(' · ');
    return {
        line: row.line,
        label: row.label,
        notes: [summary],
        outcome: 'create',
        user,
        passwordIsGenerated: !row.values.password,
    };
}

function planUpdate(row: ReadRow, existing: User, directory: Directory): PlannedRow {
    const { line, label } = row;
    const { password, ...given } = row.values;
    const dropped = (given.role ?? existing.role) === 'guest' ? { groupId: null } : { accessEndsAt: null };
    const profile: Profile = { ...existing, ...dropped, ...given };
    const [before, after] = [inWords(existing, directory), inWords(profile, directory)];
    const changed = (Object.keys(before) as (keyof Profile)[]).filter((field) => before[field] !== after[field]);
    const unused = password ? ['The password is not used, since this user exists'] : [];
    if (changed.length === 0) return { line, label, notes: unused, outcome: 'unchanged' };

    const edit: Partial<Profile> = Object.fromEntries(changed.map((field) => [field, profile[field]]));
    const faults = accessFaults(profile, edit, directory);
    if (edit.role && existing.id === directory.importerId) faults.push('An import cannot change your own role');
    if (faults.length > 0) return faulty(row, faults);
    const notes = changed.map((field) => `${IMPORT_HEADERS[field]}: ${before[field]} → ${after[field]}`);
    return { line, label, notes: [...notes, ...unused], outcome: 'update', edit: { ...edit, userId: existing.id } };
}

function accessFaults(profile: Profile, written: Partial<Profile>, { now }: Directory): string[] {
    const fault = roleFault(profile);
    if (fault) return [`${IMPORT_HEADERS[fault.field]}: ${fault.message}`];
    return written.accessEndsAt && written.accessEndsAt < now
        ? [`${IMPORT_HEADERS.accessEndsAt}: That day has passed`]
        : [];
}

function inWords(profile: Profile, { groups, timeZone }: Directory): Record<keyof Profile, string> {
    return {
        loginId: profile.loginId,
        name: profile.name,
        email: profile.email,
        quotaBytes: `${quotaInGb(profile.quotaBytes)} GB`,
        groupId: groups.find(({ id }) => id === profile.groupId)?.name ?? 'No group',
        role: ROLE_LABELS[profile.role],
        accessEndsAt: profile.accessEndsAt ? formatDate(new TZDate(profile.accessEndsAt, timeZone)) : 'Never',
    };
}
