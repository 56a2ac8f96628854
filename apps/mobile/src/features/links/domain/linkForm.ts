import { DEFAULT_LINK_DAYS, linkTermsSchema } from '@stowgate/shared';
import { z } from 'zod';

// Some keyboards type full-width digits.
const numberFrom = (text: string): number => Number(text.normalize('NFKC'));

/** The typed text, turned into the call's own terms and checked by the call's own rules. */
export const linkFormSchema = z
    .object({ password: z.string(), maxDownloads: z.string(), days: z.string() })
    .transform(({ password, maxDownloads, days }): z.input<typeof linkTermsSchema> => ({
        password: password === '' ? null : password,
        maxDownloads: maxDownloads.trim() === '' ? null : numberFrom(maxDownloads),
        days: numberFrom(days),
    }))
    .pipe(linkTermsSchema);

export type LinkFormText = z.input<typeof linkFormSchema>;
export type LinkTerms = z.output<typeof linkFormSchema>;

export const EMPTY_LINK_FORM: LinkFormText = { password: '', maxDownloads: '', days: `${DEFAULT_LINK_DAYS}` };
