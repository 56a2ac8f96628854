import { formatDate, formatDateTime, type HistoryFilter } from '@stowgate/shared';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

export type Span = Pick<HistoryFilter, 'from' | 'until'>;

/** Days on the viewer's calendar, both included. An empty one leaves that end open. */
export interface DayRange {
    first: string;
    last: string;
}

const dayOf = (moment: Date): string => formatISO(moment, { representation: 'date' });
const lastMomentBefore = (until: string): Date => new Date(Date.parse(until) - 1);

export function spanOf({ first, last }: DayRange): Span {
    return {
        from: first ? parseISO(first).toISOString() : undefined,
        until: last ? startOfDay(addDays(parseISO(last), 1)).toISOString() : undefined,
    };
}

export function daysOf({ from, until }: Span): DayRange {
    return { first: from ? dayOf(new Date(from)) : '', last: until ? dayOf(lastMomentBefore(until)) : '' };
}

export function lastDays(count: number, now: Date): DayRange {
    return { first: dayOf(addDays(now, 1 - count)), last: '' };
}

export function spanLabel({ from, until }: Span): string {
    const end = until && formatDate(lastMomentBefore(until));
    if (!from) return end ? `Until ${end}` : 'Any date';
    // A dashboard's period starts at an hour, not at midnight.
    const moment = new Date(from);
    const start = moment.getTime() === startOfDay(moment).getTime() ? formatDate(moment) : formatDateTime(moment);
    if (!end) return `Since ${start}`;
    return start === end ? start : `${start} – ${end}`;
}
