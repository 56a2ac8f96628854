import { TZDate } from '@date-fns/tz';
import { Refusal } from '@stowgate/shared';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

type Order = 'dayFirst' | 'monthFirst';

const CLEAR_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const ORDERED_PATTERNS: Record<Order, string[]> = {
    dayFirst: ['d M yy', 'd M yyyy'],
    monthFirst: ['M d yy', 'M d yyyy'],
};
const ORDERS = Object.keys(ORDERED_PATTERNS) as Order[];
/** Two-digit years are read as the nearest to this one. */
const MID_CENTURY = new Date(2050, 0);

function dayBy(patterns: string[], typed: string): Date | undefined {
    const bare = typed
        .replace(/[T ]\d{1,2}:\d\d.*$/, '')
        .replace(/[\s,./-]+/g, ' ')
        .trim();
    return patterns
        .map((pattern) => parse(bare, pattern, MID_CENTURY))
        .find((day) => isValid(day) && day.getFullYear() >= 2000);
}

/**
 * Gives a reader for one column of dates, which turns each into the end of that day. Whether 03/04/2027 is in March
 * or in April is taken from the column's other dates, and never guessed.
 */
export function dayEndReader(column: string[], timeZone: string): (typed: string) => Date {
    const ordered = column.filter(
        (typed) => !dayBy(CLEAR_PATTERNS, typed) && dayBy(Object.values(ORDERED_PATTERNS).flat(), typed),
    );
    const fitting = ORDERS.filter((order) => ordered.every((typed) => dayBy(ORDERED_PATTERNS[order], typed)));

    return (typed) => {
        // Dates with points put the day first wherever they are used.
        const orders: Order[] = /^\d+\.\d+\./.test(typed) ? ['dayFirst'] : fitting.length > 0 ? fitting : ORDERS;
        const [day, other] = orders.flatMap(
            (order) => dayBy([...CLEAR_PATTERNS, ...ORDERED_PATTERNS[order]], typed) ?? [],
        );
        if (!day) throw new Refusal('invalid', `"${typed}" is not a date. Write it like 2027-03-31`);
        if (other && other.getTime() !== day.getTime()) {
            throw new Refusal('invalid', `"${typed}" could have the day or the month first. Write it like 2027-03-31`);
        }
        return new Date(new TZDate(day.getFullYear(), day.getMonth(), day.getDate() + 1, timeZone).getTime() - 1);
    };
}
