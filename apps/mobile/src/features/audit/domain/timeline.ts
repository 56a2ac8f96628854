import { formatDate, HOUR_MS, PERIOD_HOURS, type Dashboard, type HourCounts, type Period } from '@stowgate/shared';
import { format } from 'date-fns/format';

export interface Bucket {
    label: string;
    from: string;
    until: string;
    hours: HourCounts[];
}

/** A bar for each hour of a day, or for each of the viewer's days in a longer period. */
export function bucketsOf({ from, hours }: Dashboard, period: Period): Bucket[] {
    const buckets = new Map<string, Bucket>();
    for (let index = 0; index < PERIOD_HOURS[period]; index += 1) {
        const start = new Date(from.getTime() + index * HOUR_MS);
        const key = period === '24h' ? start.toISOString() : formatDate(start);
        const label = format(start, period === '24h' ? 'HH:mm' : 'd MMM');
        const bucket = buckets.get(key) ?? { label, from: start.toISOString(), until: '', hours: [] };
        bucket.until = new Date(start.getTime() + HOUR_MS).toISOString();
        const counts = hours[start.getTime()];
        if (counts) bucket.hours.push(counts);
        buckets.set(key, bucket);
    }
    return [...buckets.values()];
}

export function totalOf(hours: HourCounts[], figure: keyof HourCounts): number {
    return hours.reduce((sum, counts) => sum + counts[figure], 0);
}
