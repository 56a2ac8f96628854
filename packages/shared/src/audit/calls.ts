import { z } from 'zod';

import { defineCall, idSchema, momentSchema, timeZoneSchema } from '../core';
import { deviceTypeSchema } from '../session';
import { historyFilterSchema, historyNameSchema } from './histories';
import { logCursorSchema, tallySchema } from './rollUps';

export const periodSchema = z.enum(['24h', '7d', '30d']);
export type Period = z.output<typeof periodSchema>;

/** Whole hours, the present one among them. */
export const PERIOD_HOURS: Record<Period, number> = { '24h': 24, '7d': 7 * 24, '30d': 30 * 24 };

const dashboardSchema = tallySchema.omit({ deviceIds: true }).extend({
    from: momentSchema,
    devices: z.record(deviceTypeSchema, z.int()),
});
export type Dashboard = z.output<typeof dashboardSchema>;

export const auditCalls = {
    dashboard: defineCall('admin', z.object({ period: periodSchema }), dashboardSchema),
    /** One page of a history as CSV. The first, with no `after`, has the header and is logged under `exportId`. */
    exportHistory: defineCall(
        'admin',
        z.object({
            exportId: idSchema,
            history: historyNameSchema,
            filter: historyFilterSchema,
            timeZone: timeZoneSchema,
            after: logCursorSchema.nullable(),
        }),
        z.object({ csv: z.string(), rowCount: z.int(), next: logCursorSchema.nullable() }),
    ),
};
