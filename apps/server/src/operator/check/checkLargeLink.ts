import { randomBytes, randomUUID } from 'node:crypto';

import {
    acceptedResult,
    BLOB_HEADERS,
    BLOB_PATHS,
    checksumOf,
    chunkIndexes,
    chunkRange,
    digestOf,
    formatSize,
    Refusal,
    type EntryRef,
} from '@stowgate/shared';

import { sha256 } from '../../infrastructure/blobStores/sha256';
import { derivedId } from '../../infrastructure/derivedId';
import type { ServerParts } from '../../parts';
import { checkingAdmin } from './checkSignIn';
import { fetchOk, type LiveService } from './liveService';

/** Above the 32 MB at which the platform refuses a response that states its length. */
const SAMPLE_BYTES = 40_000_000;

export async function checkLargeLink(parts: ServerParts, service: LiveService): Promise<string> {
    const admin = await checkingAdmin(parts);
    if (!admin) throw new Refusal('not_found');
    const groupId = derivedId('senders', admin.id);
    await service.call('saveGroup', { groupId, name: 'Senders', canCreateLink: true, canCreateFolder: false });
    await service.call('updateUser', { userId: admin.id, groupId });

    const sample = randomBytes(SAMPLE_BYTES);
    const file: EntryRef = { kind: 'file', id: await upload(service, admin.myBoxId, sample) };
    try {
        const { url } = await service.call('createLink', { fileId: file.id, maxDownloads: 1, days: 1 });
        const response = await fetchOk(url, { method: 'POST', body: new URLSearchParams() });
        const received = Buffer.from(await response.arrayBuffer());
        if (!received.equals(sample)) throw new Error(`The ${received.length} bytes that came back are not the file`);
        return `${formatSize(SAMPLE_BYTES)} went up in chunks, and came back whole in one response`;
    } finally {
        await service.call('trashEntries', { items: [file] });
        await service.call('purgeEntries', { items: [file] });
    }
}

async function upload(service: LiveService, folderId: string, content: Buffer<ArrayBuffer>): Promise<string> {
    const { blobsUrl } = await service.call('clientConfig', {});
    const uploadId = randomUUID();
    const request = { uploadId, folderId, name: 'check.bin', sizeBytes: content.length };
    acceptedResult((await service.call('requestUpload', { items: [request] })).results[0]);

    const digests: string[] = [];
    for (const index of chunkIndexes(content.length)) {
        const { start, end } = chunkRange(content.length, index);
        const body = content.subarray(start, end);
        const digest = await digestOf(body, sha256);
        const headers = {
            ...service.authorization,
            'content-type': 'application/octet-stream',
            [BLOB_HEADERS.uploadId]: uploadId,
            [BLOB_HEADERS.index]: `${index}`,
            [BLOB_HEADERS.digest]: digest,
        };
        await (await fetchOk(`${blobsUrl}${BLOB_PATHS.chunk}`, { method: 'PUT', headers, body })).text();
        digests.push(digest);
    }
    const completion = { uploadId, checksum: await checksumOf(digests, sha256) };
    return acceptedResult((await service.call('completeUpload', { items: [completion] })).results[0]).fileId;
}
