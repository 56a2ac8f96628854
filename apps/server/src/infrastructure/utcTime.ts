import { tz } from '@date-fns/tz';
import { formatDateTime } from '@stowgate/shared';

/** For a reader whose time zone the server does not know. */
export function formatInUtc(moment: Date): string {
    return `${formatDateTime(tz('UTC')(moment))} UTC`;
}
