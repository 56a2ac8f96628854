import { documentsOf } from '../../infrastructure/pages';
import type { ServerParts } from '../../parts';
import { verifyBlobs, type BlobReport } from './verifyBlobs';
import { verifyRecords } from './verifyRecords';
import { verifyUsage } from './verifyUsage';

/** Safe while the service runs. It writes nothing without `repair`, and with it only users' counts of space. */
export async function verify(parts: ServerParts, { repair = false } = {}): Promise<BlobReport> {
    const { db } = parts;
    const found = [await verifyRecords(db, db.files), await verifyRecords(db, db.fileVersions)];
    for await (const { id } of documentsOf(db.companies)) found.push(await verifyUsage(parts, id, repair));
    const blobs = await verifyBlobs(parts);
    return { ...blobs, findings: [blobs.findings, ...found].flat().sort((a, b) => a.path.localeCompare(b.path)) };
}
