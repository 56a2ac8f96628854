import { format } from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatDate(moment: Date): string {
    return format(moment, 'd MMM yyyy');
}

export function formatDateTime(moment: Date): string {
    return format(moment, 'd MMM yyyy, HH:mm');
}

export function localTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
