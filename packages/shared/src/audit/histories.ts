import { z } from 'zod';

import { idSchema } from '../core';
import { deviceTypeSchema } from '../session';
import { auditAreaSchema, directionSchema, LOGIN_FAILURES, loginResultSchema } from './documents';

const instant = z.iso.datetime({ offset: true });

/** All text, so that a filter can stand in a page's address. */
export const historyFilterSchema = z
    .object({
        userId: idSchema,
        from: instant,
        /** The first moment that is left out. */
        until: instant,
        result: z.enum([...loginResultSchema.options, 'failed']),
        deviceType: deviceTypeSchema,
        /** A site's name, or empty for addresses that belong to none. */
        site: z.string().max(100),
        direction: directionSchema,
        area: auditAreaSchema,
    })
    .partial();
export type HistoryFilter = z.output<typeof historyFilterSchema>;

const HISTORY_FIELDS = {
    loginEvents: { time: 'at', user: 'userId' },
    transferEvents: { time: 'at', user: 'userId' },
    shareLinks: { time: 'createdAt', user: 'createdBy' },
    auditEvents: { time: 'at', user: 'actorId' },
} as const;

export type HistoryName = keyof typeof HISTORY_FIELDS;
export const historyNameSchema = z.enum(Object.keys(HISTORY_FIELDS) as HistoryName[]);

export const HISTORY_TITLES: Record<HistoryName, string> = {
    loginEvents: 'Login History',
    transferEvents: 'Transfer History',
    shareLinks: 'Link History',
    auditEvents: 'Activity',
};

type HistoryCondition = [field: string, operator: '==' | 'in' | '>=' | '<', value: unknown];

/** The one query behind a history's screen and its export. Filters that the history does not have are ignored. */
export function historyQuery<Name extends HistoryName>(
    collection: Name,
    companyId: string,
    filter: HistoryFilter,
): { collection: Name; where: HistoryCondition[]; orderBy: ['at' | 'createdAt', 'desc'] } {
    const { time, user } = HISTORY_FIELDS[collection];
    const particular: Record<HistoryName, HistoryCondition[]> = {
        loginEvents: [
            filter.result === 'failed' ? ['result', 'in', LOGIN_FAILURES] : ['result', '==', filter.result],
            ['deviceType', '==', filter.deviceType],
            ['siteName', '==', filter.site === '' ? null : filter.site],
        ],
        transferEvents: [['direction', '==', filter.direction]],
        shareLinks: [],
        auditEvents: [['area', '==', filter.area]],
    };
    const conditions: HistoryCondition[] = [
        ['companyId', '==', companyId],
        [user, '==', filter.userId],
        ...particular[collection],
        [time, '>=', filter.from && new Date(filter.from)],
        [time, '<', filter.until && new Date(filter.until)],
    ];
    return { collection, where: conditions.filter(([, , value]) => value !== undefined), orderBy: [time, 'desc'] };
}
