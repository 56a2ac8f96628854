import { MINUTE_MS } from '@stowgate/shared';
import pLimit from 'p-limit';

import type { ServerParts } from '../../../parts';
import { rollUp } from './rollUp';

const COMPANIES_AT_ONCE = 4;

export async function sweepReports(parts: ServerParts): Promise<void> {
    const companies = await parts.db.companies.listDocuments();
    await pLimit(COMPANIES_AT_ONCE).map(companies, ({ id }) => rollUp(parts, id, MINUTE_MS));
}
