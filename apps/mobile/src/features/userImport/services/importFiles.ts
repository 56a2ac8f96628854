import { IMPORT_HEADERS, IMPORT_TOO_LARGE, MAX_IMPORT_BYTES, Refusal, type NewUser } from '@stowgate/shared';
import { spreadsheetCsv } from '@stowgate/shared/spreadsheet';
import { z } from 'zod';

import { saveGeneratedFile } from '../../../services/generatedFiles';
import { pickedFiles } from '../../../services/pickedFiles';
import { pickDocuments } from '../../../services/pickers';

const EXAMPLE_ROWS = [
    ['j.doe', 'Jo Doe', 'jo.doe@example.com', '', '10', '', 'user', ''],
    ['a.visitor', 'Alex Visitor', 'alex@example.org', '', '1', '', 'guest', `${new Date().getFullYear()}-12-31`],
];

function saveCsv(name: string, records: string[][]): Promise<unknown> {
    return saveGeneratedFile(name, 'text/csv', [new TextEncoder().encode(spreadsheetCsv(records, true))]);
}

export function saveTemplate(): Promise<unknown> {
    return saveCsv('Stowgate users.csv', [Object.values(IMPORT_HEADERS), ...EXAMPLE_ROWS]);
}

export function savePasswords(users: NewUser[]): Promise<unknown> {
    const columns = ['loginId', 'name', 'email', 'password'] as const;
    const records = users.map((user) => columns.map((column) => user[column]));
    return saveCsv('Stowgate first passwords.csv', [columns.map((column) => IMPORT_HEADERS[column]), ...records]);
}

/** The bytes go to the server untouched, so that it alone decides whether they are text. */
export async function pickCsv(): Promise<{ fileName: string; csvBase64: string } | null> {
    const [picked] = await pickDocuments({ multiple: false });
    if (!picked) return null;
    try {
        const source = pickedFiles.sourceOf(picked);
        const { sizeBytes } = await source.stat();
        if (sizeBytes > MAX_IMPORT_BYTES) throw new Refusal('over_limit', IMPORT_TOO_LARGE);
        const bytes = await source.read(0, sizeBytes);
        return { fileName: picked.name, csvBase64: z.util.uint8ArrayToBase64(bytes) };
    } finally {
        pickedFiles.release(picked);
    }
}
