import type { NetworkSite } from '@stowgate/shared';
import type { Transaction } from 'firebase-admin/firestore';

import type { Database } from './database';

export async function sitesOf(db: Database, companyId: string, transaction?: Transaction): Promise<NetworkSite[]> {
    const query = db.networkSites.where('companyId', '==', companyId);
    const { docs } = await (transaction ? transaction.get(query) : query.get());
    return docs.map((site) => site.data());
}
