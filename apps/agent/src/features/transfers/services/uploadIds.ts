import { createHash, randomBytes } from 'node:crypto';
import type { Stats } from 'node:fs';

import type { CallClient } from '@stowgate/client';

import { readSettings } from '../../../services/settings';

const PART_BYTES = 5;

export type UploadIdChooser = (localPath: string, stats: Stats, destination: object) => Promise<string>;

/**
 * An id has three parts: which file goes where, the state of that file, and chance. So the server's list of unfinished
 * uploads is all that a resume needs, and nothing on this PC has to survive a kill.
 */
export async function createUploadIdChooser(client: CallClient): Promise<UploadIdChooser> {
    const [settings, uploadIds] = await Promise.all([readSettings(), unfinishedUploadIds(client)]);
    const unfinished = new Map(uploadIds.map((uploadId) => [digitsOf(uploadId).slice(0, 2 * PART_BYTES), uploadId]));

    return async (localPath, { size, mtimeMs, ctimeMs }, destination) => {
        const route = partFor([settings?.fingerprint, localPath, destination]);
        const routeAndState = route + partFor([size, mtimeMs, ctimeMs]);
        const uploadId = unfinished.get(route);
        if (uploadId && digitsOf(uploadId).startsWith(routeAndState)) return uploadId;
        // The file has changed since, and its old upload would hold on to space for days.
        if (uploadId) await client.call('cancelUpload', { items: [{ uploadId }] });
        return uuidOf(routeAndState + randomBytes(PART_BYTES).toString('hex'));
    };
}

async function unfinishedUploadIds(client: CallClient, after?: string): Promise<string[]> {
    const { uploads, more } = await client.call('listUploads', { after });
    const ids = uploads.map(({ uploadId }) => uploadId);
    return more ? ids.concat(await unfinishedUploadIds(client, ids.at(-1))) : ids;
}

function partFor(facts: unknown[]): string {
    return createHash('sha256').update(JSON.stringify(facts)).digest().toString('hex', 0, PART_BYTES);
}

/** A version 8 UUID leaves 30 of its digits to its maker. */
function uuidOf(digits: string): string {
    return digits.replace(/^(.{8})(.{4})(.{3})(.{3})/, '$1-$2-8$3-8$4-');
}

function digitsOf(uuid: string): string {
    return uuid.replace(/^(.{8})-(.{4})-.(.{3})-.(.{3})-/, '$1$2$3$4');
}
