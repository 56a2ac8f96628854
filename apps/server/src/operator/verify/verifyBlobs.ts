import { checksumOf, chunkIndexes, digestOf, isRefusal, withRetries, type BlobRecord } from '@stowgate/shared';
import pLimit from 'p-limit';

import { blobKeyContext } from '../../features/blobs/application/blobStoreOf';
import { readChunk } from '../../features/blobs/application/readChunk';
import { isGone } from '../../features/blobs/domain/blobLife';
import { sha256 } from '../../infrastructure/blobStores/sha256';
import { pagesOf } from '../../infrastructure/pages';
import type { ServerParts } from '../../parts';
import { tryToOpen } from '../tryToOpen';
import type { Finding } from './finding';

const BLOBS_AT_ONCE = 16;

export interface BlobReport {
    blobCount: number;
    byteCount: number;
    findings: Finding[];
}

/** Reads every finished blob that a file, a version or a link may still serve. */
export async function verifyBlobs(parts: ServerParts): Promise<BlobReport> {
    const report: BlobReport = { blobCount: 0, byteCount: 0, findings: [] };
    for await (const { docs } of pagesOf(parts.db.blobs)) {
        const limit = pLimit(BLOBS_AT_ONCE);
        await limit
            .map(docs, async (stored) => {
                const blob = stored.data();
                if (blob.checksum === null || isGone(blob, parts.clock.now())) return;
                const fault = keyFault(parts, blob) ?? (await contentFault(parts, blob));
                report.blobCount += 1;
                report.byteCount += blob.sizeBytes;
                if (!fault) return;
                const message = `${fault} (a content of files/${blob.upload?.outcome?.fileId})`;
                report.findings.push({ kind: 'bytes', path: stored.ref.path, message, repaired: false });
            })
            .finally(limit.clearQueue);
    }
    return report;
}

function keyFault({ keys }: ServerParts, { id, key }: BlobRecord): string | null {
    return tryToOpen(keys, key, blobKeyContext(id)) ? null : `the master key "${key.keyId}" is missing or wrong`;
}

/** A store that stays unavailable ends the run, since it says nothing about the blob. */
async function contentFault(parts: ServerParts, blob: BlobRecord): Promise<string | null> {
    const digests: string[] = [];
    for (const index of chunkIndexes(blob.sizeBytes)) {
        try {
            const { bytes, digest } = await withRetries(() => readChunk(parts, blob, index), {
                isPassing: (error) => isRefusal(error, 'store_unavailable'),
            });
            if ((await digestOf(bytes, sha256)) !== digest) return `chunk ${index} does not match its digest`;
            digests.push(digest);
        } catch (error) {
            if (isRefusal(error, 'damaged')) return `chunk ${index} is missing or altered`;
            // It was deleted for good while it was being read.
            if (isRefusal(error, 'not_found')) return null;
            throw error;
        }
    }
    return (await checksumOf(digests, sha256)) === blob.checksum ? null : 'its chunks do not add up to its checksum';
}
