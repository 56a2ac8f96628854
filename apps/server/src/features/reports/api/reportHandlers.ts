import type { Handlers } from '../../../api/handlers';
import { dashboard } from '../application/dashboard';
import { exportHistory } from '../application/exportHistory';

export const reportHandlers = { dashboard, exportHistory } satisfies Partial<Handlers>;
