import { lightFormat } from 'date-fns/lightFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// With date-fns' own names, the link page's script would be three times the size.
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export function formatDate(moment: Date): string {
    return lightFormat(moment, `d '${MONTHS[moment.getMonth()]}' yyyy`);
}

export function formatDateTime(moment: Date): string {
    return `${formatDate(moment)}, ${lightFormat(moment, 'HH:mm')}`;
}

export function localTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
