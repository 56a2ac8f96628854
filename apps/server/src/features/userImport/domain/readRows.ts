import {
    IMPORT_HEADERS,
    isRefusal,
    nameKeyOf,
    parseOrRefuse,
    passwordSchema,
    profileSchema,
    quotaGbSchema,
    Refusal,
    roleSchema,
    type Group,
    type ImportColumn,
    type NewUser,
} from '@stowgate/shared';

import { dayEndReader } from './typedDates';
import type { SheetRow } from './userSheet';

export interface ReadRow {
    line: number;
    label: string;
    values: Partial<Pick<NewUser, ImportColumn>>;
    faults: string[];
}

type CellReaders = { [Column in ImportColumn]: (typed: string) => NewUser[Column] };

function refuse(message: string): never {
    throw new Refusal('invalid', message);
}

function readQuota(typed: string): number {
    const figure = typed.normalize('NFKC').replace(/ ?GB$| (?=\d{3})/gi, '');
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(figure))
        refuse(`"${typed}" could mean thousands or decimals. Write it like 1000 or 1.5`);
    return parseOrRefuse(quotaGbSchema, figure);
}

/** Turns each row's text into values by the user form's own rules, and names every cell that breaks one. */
export function readRows(rows: SheetRow[], groups: Group[], timeZone: string): ReadRow[] {
    const tidy = (typed: string): string => typed.normalize('NFC').replace(/\s+/g, ' ').trim();
    const groupIds = new Map(groups.map(({ id, name }) => [nameKeyOf(tidy(name)), id]));
    const readers: CellReaders = {
        loginId: (typed) => parseOrRefuse(profileSchema.shape.loginId, typed),
        name: (typed) => parseOrRefuse(profileSchema.shape.name, typed),
        email: (typed) => parseOrRefuse(profileSchema.shape.email, typed),
        password: (typed) => parseOrRefuse(passwordSchema, typed),
        quotaBytes: readQuota,
        groupId: (typed) => groupIds.get(nameKeyOf(typed)) ?? refuse(`There is no group "${typed}". Create it first`),
        role: (typed) =>
            roleSchema.safeParse(typed.normalize('NFKC').toLowerCase().replace('administrator', 'admin')).data ??
            refuse(`"${typed}" is not user, admin or guest`),
        accessEndsAt: dayEndReader(
            rows.flatMap(({ cells }) => cells.accessEndsAt ?? []),
            timeZone,
        ),
    };

    return rows.map(({ line, cells, overflows }) => {
        const values: ReadRow['values'] = {};
        const faults = overflows ? ['It has more cells than there are headings'] : [];
        if (!cells.loginId) faults.push(`${IMPORT_HEADERS.loginId} is missing`);
        for (const [column, typed] of Object.entries(cells) as [ImportColumn, string][]) {
            try {
                Object.assign(values, { [column]: readers[column](column === 'password' ? typed : tidy(typed)) });
            } catch (error) {
                if (!isRefusal(error)) throw error;
                faults.push(`${IMPORT_HEADERS[column]}: ${error.message}`);
            }
        }
        const [name, loginId] = [values.name ?? cells.name, values.loginId ?? cells.loginId];
        return {
            line,
            values,
            faults,
            label: name && loginId ? `${name} (${loginId})` : (name ?? loginId ?? 'No name'),
        };
    });
}
