import type { BlobRecord, FileContent } from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';

import { readAll, type Database } from '../../infrastructure/database';
import { pagesOf } from '../../infrastructure/pages';
import type { Finding } from './finding';

/** Every file or version needs a whole blob with its size and checksum. */
export async function verifyRecords<Content extends FileContent>(
    db: Database,
    contents: Query<Content, Content>,
): Promise<Finding[]> {
    const findings: Finding[] = [];
    for await (const { docs, readTime } of pagesOf(contents)) {
        const page = docs.map((stored) => ({ path: stored.ref.path, content: stored.data() }));
        const refs = page.map(({ content }) => db.blobs.doc(content.storageRef));
        // As they were when the page was read, or a file that has just been purged would look lost.
        const blobs = await db.firestore.runTransaction((past) => readAll(past, refs), { readOnly: true, readTime });
        for (const [position, { path, content }] of page.entries()) {
            const fault = faultOf(content, blobs[position]);
            if (!fault) continue;
            findings.push({ kind: 'record', path, message: `blobs/${content.storageRef} ${fault}`, repaired: false });
        }
    }
    return findings;
}

function faultOf({ sizeBytes, checksum }: FileContent, blob: BlobRecord | undefined): string | null {
    if (!blob) return 'does not exist';
    if (blob.state !== 'whole') return `is ${blob.state}`;
    return blob.sizeBytes === sizeBytes && blob.checksum === checksum ? null : 'holds other content';
}
