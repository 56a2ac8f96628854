import { isRefusal, Refusal } from '@stowgate/shared';

/** The one place where an error becomes a sentence. Only a refusal's own words are fit to show. */
export function asRefusal(error: unknown): Refusal {
    if (isRefusal(error)) return error;
    console.error(error);
    return new Refusal('internal');
}
