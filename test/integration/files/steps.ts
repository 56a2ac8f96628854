import { createHash, randomUUID } from 'node:crypto';

import { createFolderMaker, filesQuery, subfoldersQuery } from '@stowgate/client';
import { blobStoreOf } from '@stowgate/server/features/blobs/application/blobStoreOf';
import { acceptedResult } from '@stowgate/shared';

export const MB = 1_000_000;

export const fileRef = ({ fileId }) => ({ kind: 'file', id: fileId });
export const folderRef = (id) => ({ kind: 'folder', id });
export const refused = (code, message?) => ({ refusal: { code, ...(message && { message }) } });
export const mkdir = (person, parentId, ...names) => createFolderMaker(person.client)(parentId, names);

const sha256 = (bytes) => createHash('sha256').update(bytes).digest();

/** Gives the item that was sent, beside the server's answer to it. */
export async function request(person, fields) {
    const item = { uploadId: randomUUID(), folderId: person.myBoxId, name: 'a.bin', ...fields };
    const { results } = await person.call('requestUpload', { items: [item] });
    return { item, ...results[0] };
}

/** An upload of one chunk, taken up to where only `completeUpload` is left. */
export async function stage(stack, person, bytes, fields = {}) {
    const { item } = acceptedResult(await request(person, { sizeBytes: bytes.length, ...fields }));
    const store = blobStoreOf(stack.parts, (await stack.db.blobs.doc(item.uploadId).get()).data());
    await store.putChunk(await store.begin(item.uploadId, bytes.length), 0, Buffer.from(bytes));
    return { ...item, checksum: sha256(sha256(bytes)).toString('hex') };
}

export async function complete(person, staged) {
    return (await person.call('completeUpload', { items: [staged] })).results[0];
}

/** A folder as the app lists it. */
export async function namesIn(person, id, { rootId = person.myBoxId, order = undefined } = {}) {
    const queries = [subfoldersQuery({ id, rootId }, order), filesQuery({ id, rootId }, order)];
    return (await Promise.all(queries.map(person.client.readQuery))).flat().map(({ name }) => name);
}

/** The server's parts with a clock on which every deadline has passed by the time that it is looked at. */
export function outOfTime(stack) {
    let readings = 0;
    return { ...stack.parts, clock: { now: () => new Date(stack.clock.now().getTime() + 60_000 * (readings += 1)) } };
}

export async function rowsOf(collection, field, value) {
    return (await collection.where(field, '==', value).get()).docs.map((row) => row.data());
}
