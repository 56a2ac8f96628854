import { countOf, IMPORT_HEADERS, MAX_IMPORT_ROWS, Refusal, type ImportColumn } from '@stowgate/shared';
import { CsvError, parse, type Options } from 'csv-parse/sync';

export interface SheetRow {
    line: number;
    /** Empty cells are left out. */
    cells: Partial<Record<ImportColumn, string>>;
    /** It has values beyond the last heading, so its cells may have slipped. */
    overflows: boolean;
}

interface UserSheet {
    rows: SheetRow[];
    ignoredColumns: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;
const LENIENT: Options = {
    bom: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
};

/** Matched against a heading's letters, in lower case. */
const HEADINGS: Record<ImportColumn, RegExp> = {
    loginId: /^((user|login)?id|login|username)$/,
    name: /^(full|display)?name$/,
    email: /^e?mail(address)?$/,
    password: /^(initial)?password$/,
    quotaBytes: /^(storage)?quota((in)?gb)?$/,
    groupId: /^group(name)?$/,
    role: /^role$/,
    accessEndsAt: /^(accessends?|enddate|lastday(ofaccess)?)$/,
};

function columnOf(heading: string): ImportColumn | undefined {
    const letters = heading.toLowerCase().replace(/\P{L}/gu, '');
    return (Object.keys(HEADINGS) as ImportColumn[]).find((column) => HEADINGS[column].test(letters));
}

function isHeader(record: string[]): boolean {
    const columns = record.map(columnOf).filter(Boolean);
    return columns.includes('loginId') && columns.length > 1;
}

/** Reads a users' CSV as spreadsheets save it: any separator, with title rows above and blank rows anywhere. */
export function readUserSheet(bytes: Buffer): UserSheet {
    const records = parseRecords(bytes);
    const headerIndex = records.findIndex(isHeader);
    const headings = records[headerIndex] ?? [];
    const columns = headings.map(columnOf);
    const twice = columns.find((column, index) => column && columns.indexOf(column) < index);
    if (twice) throw new Refusal('invalid', `Two columns could both be "${IMPORT_HEADERS[twice]}". Remove one`);

    const width = headings.findLastIndex(Boolean) + 1;
    // Word for word, since a person's own cells can read like headings: "ID1001" in "Group 2".
    const repeatsHeadings = (record: string[]): boolean =>
        headings.every((heading, position) => heading === (record[position] ?? ''));
    const rows = records.flatMap((record, index): SheetRow[] => {
        if (index <= headerIndex || repeatsHeadings(record)) return [];
        const filled = record.flatMap((cell, position) =>
            columns[position] && cell.trim() ? [[columns[position], cell]] : [],
        );
        if (filled.length === 0) return [];
        return [
            {
                line: index + 1,
                cells: Object.fromEntries(filled) as SheetRow['cells'],
                overflows: record.slice(width).some(Boolean),
            },
        ];
    });
    if (rows.length === 0) throw new Refusal('invalid', 'The file has headings but no users');
    if (rows.length > MAX_IMPORT_ROWS) {
        const message = `An import takes at most ${countOf(MAX_IMPORT_ROWS, 'row')}, and this file has ${rows.length.toLocaleString('en')}`;
        throw new Refusal('over_limit', message);
    }
    return { rows, ignoredColumns: headings.filter((heading, index) => heading && !columns[index]) };
}

function parseRecords(bytes: Buffer): string[][] {
    const opening = { ...LENIENT, to: HEADER_WITHIN_ROWS, skip_records_with_error: true };
    const delimiter = DELIMITERS.find((candidate) => parse(bytes, { ...opening, delimiter: candidate }).some(isHeader));
    try {
        const records = parse(bytes, delimiter ? { ...LENIENT, delimiter } : { ...opening, quote: false });
        if (records.some((record) => /[\0\uFFFD]/.test(record.join()))) {
            throw new Refusal('invalid', 'The file is not Unicode text. In your spreadsheet, save it as "CSV UTF-8"');
        }
        if (delimiter) return records;
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new Refusal(
            'invalid',
            `Row ${Number(error.records) + 1} has a quotation mark that is not closed properly`,
        );
    }
    throw new Refusal(
        'invalid',
        'No row of headings was found. It needs "User ID", "Name" and "E-mail", as in the template',
    );
}
