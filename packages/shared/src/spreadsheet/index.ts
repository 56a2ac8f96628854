import { stringify } from 'csv-stringify/browser/esm/sync';

/** CSV for Excel, which needs the byte order mark to read UTF-8, and would run a name that starts with `=`. */
export function spreadsheetCsv(records: (string | number | null)[][], startsFile: boolean): string {
    return stringify(records, {
        bom: startsFile,
        escape_formulas: true,
        // Where Excel splits at semicolons, an unquoted "a;=1+1" would start a formula of its own.
        quoted_string: true,
        record_delimiter: 'windows',
    });
}
