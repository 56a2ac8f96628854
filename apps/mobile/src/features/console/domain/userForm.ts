import {
    DEFAULT_QUOTA_BYTES,
    passwordSchema,
    profileSchema,
    quotaGbSchema,
    quotaInGb,
    roleFault,
    type Profile,
} from '@stowgate/shared';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const lastDaySchema = z.string().transform((day) => (day ? endOfDay(parseISO(day)) : null));
const fieldsSchema = profileSchema.extend({
    quotaBytes: quotaGbSchema,
    accessEndsAt: lastDaySchema,
    password: z.string(),
});

export type UserFields = z.input<typeof fieldsSchema>;
export type UserValues = z.output<typeof fieldsSchema>;

/** The form hides a guest's group and anyone else's end date, so whatever was typed there does not count. */
function fitToRole(values: UserValues, context: z.RefinementCtx): UserValues {
    const fitted = values.role === 'guest' ? { ...values, groupId: null } : { ...values, accessEndsAt: null };
    const fault = roleFault(fitted);
    if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
    return fitted;
}

export const userEditFormSchema = fieldsSchema.transform(fitToRole);

export const newUserFormSchema = fieldsSchema
    .extend({ password: passwordSchema })
    .transform(fitToRole)
    .refine(({ accessEndsAt }) => !accessEndsAt || !isPast(accessEndsAt), {
        path: ['accessEndsAt'],
        error: 'That day has already passed',
    });

const BLANK: Profile = {
    loginId: '',
    name: '',
    email: '',
    quotaBytes: DEFAULT_QUOTA_BYTES,
    groupId: null,
    role: 'user',
    accessEndsAt: null,
};

export function userFieldsOf(profile: Profile | null): UserFields {
    const { loginId, name, email, quotaBytes, groupId, role, accessEndsAt } = profile ?? BLANK;
    return {
        loginId,
        name,
        email,
        groupId,
        role,
        password: '',
        quotaBytes: quotaInGb(quotaBytes),
        accessEndsAt: accessEndsAt ? formatISO(accessEndsAt, { representation: 'date' }) : '',
    };
}

/** Only what was touched is sent, so that an edit undoes nothing of another admin's, and shifts no end date. */
export function touchedProfile(stored: UserFields, values: UserValues): Partial<Profile> {
    const shown = fieldsSchema.parse(stored);
    const touched = profileSchema
        .keyof()
        .options.filter((field) => values[field]?.valueOf() !== shown[field]?.valueOf());
    return Object.fromEntries(touched.map((field) => [field, values[field]]));
}
