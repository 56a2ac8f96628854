import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { CHUNK_BYTES, MAX_VERSIONS } from '@stowgate/shared';

import type { ClientProcess } from './clients';
import type { Dice } from './dice';
import { fetchGrant, pressDownload } from './recipient';
import type { Report } from './report';

export const TIGHT_QUOTA_BYTES = 250_000;
const SMALL_BYTES = 40_000;
const UNBATCHED_BYTES = 1_100_000;
const STEPS_A_ROUND = 30;

export const KINDS_OF_WORK = [
    ...['upload', 'upload of two chunks', 'replace', 'abandon upload', 'cancel upload', 'refused by quota'],
    ...['delete', 'restore', 'delete for good', 'delete folder', 'restore folder', 'restore version'],
    ...['download', 'link download', 'refused by link limit', 'sweep'],
];

/** What the clients were told, against which the server is judged afterwards. */
export interface Ledger {
    /** A file's `contents` are its versions, oldest first, and then its present content. */
    files: Set<{ id: string; name: string; folder; inTrash: boolean; contents: { id: string; bytes: Buffer }[] }>;
    transfers: { direction: string; userId: string | null; fileName: string; sizeBytes: number }[];
    links: { id: string; maxDownloads: number; granted: number }[];
}

interface LaneOptions {
    dice: Dice;
    report: Report;
    ledger: Ledger;
    rootId: string;
    /** The devices of a user with room to spare, and of one whose quota is tight. */
    clients: { roomy: ClientProcess[]; tight: ClientProcess };
}

/**
 * Takes one step after another in a folder of its own, so that each has one right outcome. Any client may be given a
 * step, and lanes race each other for the clients, the quotas and the shared folder.
 */
export function createLane({ dice, report, ledger, rootId, clients }: LaneOptions) {
    const { work } = report;
    let folder: { id: string; inTrash: boolean };

    const anyClient = () => dice.pick([...clients.roomy, clients.tight]);
    const anyEngine = dice.deck(['patient', 'patient', 'hasty']);
    const smallSize = () => 100 + dice.below(SMALL_BYTES);
    const anySize = () => [0, UNBATCHED_BYTES][dice.below(12)] ?? smallSize();
    const several = <Result>(length: number, job: () => Promise<Result>) => Promise.all(Array.from({ length }, job));
    const callOn = (call: string, kind: string, { id }) => anyClient().call(call, { items: [{ kind, id }] });

    /** Does nothing while the lane has no such file. */
    const withFile = (suits, step) => async () => {
        const file = dice.pick([...ledger.files].filter((file) => file.folder === folder && suits(file)));
        if (file) await step(file);
    };
    const isLive = (file) => !file.inTrash;
    const isInTrash = (file) => file.inTrash;

    function noteNoRoom(error) {
        if (error.code !== 'quota_exceeded') throw error;
        work.add('refused by quota');
    }

    async function send(client: ClientProcess, name: string, sizeBytes: number, onClash: string) {
        const content = { id: randomUUID(), bytes: dice.bytes(sizeBytes) };
        const job = { uploadId: content.id, bytes: content.bytes, folderId: folder.id, name, onClash };
        const uploaded = await client.run('upload', { ...job, engine: anyEngine() });
        assert.equal(uploaded.name, name, 'One upload made two files');
        ledger.transfers.push({ direction: 'upload', userId: client.userId, fileName: name, sizeBytes });
        return { fileId: uploaded.fileId, content };
    }

    async function upload(client: ClientProcess, sizeBytes: number) {
        const name = `${randomUUID()}.bin`;
        const { fileId, content } = await send(client, name, sizeBytes, 'keepBoth');
        const file = { id: fileId, name, folder, inTrash: false, contents: [content] };
        ledger.files.add(file);
        work.add(sizeBytes > CHUNK_BYTES ? 'upload of two chunks' : 'upload');
        return file;
    }

    function uploadSome() {
        const client = anyClient();
        return several(1 + dice.below(3), () => upload(client, anySize()).catch(noteNoRoom));
    }

    async function replace(file) {
        const { fileId, content } = await send(anyClient(), file.name, anySize(), 'replace');
        assert.equal(fileId, file.id, 'Replacing made another file');
        file.contents = [...file.contents.slice(-MAX_VERSIONS), content];
        work.add('replace');
    }

    async function leaveUnfinished() {
        const [client, uploadId, bytes] = [dice.pick(clients.roomy), randomUUID(), dice.bytes(smallSize())];
        const items = [{ uploadId, folderId: folder.id, name: 'unfinished.bin', sizeBytes: bytes.length }];
        await client.call('requestUpload', { items });
        await client.run('putChunk', { uploadId, bytes });
        if (dice.below(2) === 0) return work.add('abandon upload');
        await client.call('cancelUpload', { items: [{ uploadId }] });
        work.add('cancel upload');
    }

    async function download(file) {
        const [client, { id: versionId, bytes }] = [anyClient(), dice.pick<{ id; bytes }>(file.contents)];
        const origin = { downloadId: randomUUID(), fileId: file.id, versionId };
        const received = await client.run('download', { ...origin, engine: anyEngine() });
        const row = { direction: 'download', userId: client.userId, fileName: file.name, sizeBytes: bytes.length };
        ledger.transfers.push(row);
        assert.ok(bytes.equals(received), 'A download gave other bytes than were uploaded');
        work.add('download');
    }

    async function receiveByLink(url: string, fileName: string, sent: Buffer) {
        const grant = await pressDownload(report, url);
        if (!grant) return work.add('refused by link limit');
        ledger.transfers.push({ direction: 'download', userId: null, fileName, sizeBytes: sent.length });
        const { bytes, isWhole, tries } = await fetchGrant(report, grant);
        assert.ok(isWhole || tries > 1, 'A grant was used up before its first use');
        assert.ok(bytes.equals(isWhole ? sent : sent.subarray(0, bytes.length)), 'A link gave other bytes');
        work.add(isWhole ? 'link download' : 'link download whose grant ran out');
        return grant;
    }

    async function shareWithTooMany(file) {
        const [id, maxDownloads] = [randomUUID(), 1 + dice.below(3)];
        const { url } = await anyClient().call('createLink', { linkId: id, fileId: file.id, maxDownloads, days: 1 });
        const grants = await several(maxDownloads + 1, () => receiveByLink(url, file.name, file.contents.at(-1).bytes));
        ledger.links.push({ id, maxDownloads, granted: grants.filter(Boolean).length });
    }

    async function trash(file) {
        await callOn('trashEntries', 'file', file);
        file.inTrash = true;
        work.add('delete');
    }

    async function restore(file) {
        await callOn('restoreEntries', 'file', file);
        file.inTrash = false;
        work.add('restore');
    }

    async function purge(file) {
        await callOn('purgeEntries', 'file', file);
        ledger.files.delete(file);
        work.add('delete for good');
    }

    async function restoreVersion(file) {
        const version = dice.pick<{ id }>(file.contents.slice(0, -1));
        await anyClient().call('restoreVersion', { fileId: file.id, versionId: version.id });
        file.contents = [...file.contents.filter((content) => content !== version), version];
        work.add('restore version');
    }

    async function trashAndRestoreFolder() {
        await callOn('trashEntries', 'folder', folder);
        folder.inTrash = true;
        work.add('delete folder');
        await callOn('restoreEntries', 'folder', folder);
        folder.inTrash = false;
        work.add('restore folder');
    }

    /** Each of the three would fit alone. */
    const overfill = () => several(3, () => upload(clients.tight, TIGHT_QUOTA_BYTES * 0.4).catch(noteNoRoom));

    async function moveLargeFile() {
        const file = await upload(dice.pick(clients.roomy), CHUNK_BYTES + smallSize());
        await Promise.all([download(file), shareWithTooMany(file)]);
    }

    const anyStep = dice.deck([
        ...[uploadSome, uploadSome, leaveUnfinished, trashAndRestoreFolder],
        ...[replace, download, download, trash, trash].map((step) => withFile(isLive, step)),
        ...[restore, purge].map((step) => withFile(isInTrash, step)),
        withFile(isLive, (file) => replace(file).then(() => restoreVersion(file))),
        withFile((file) => isLive(file) && file.contents.at(-1).bytes.length > 0, shareWithTooMany),
    ]);

    /** Besides the common steps, the first lane races for the tight quota and the second moves the large files. */
    return async function run(lane: number, isOver: () => boolean) {
        for (let steps = 0; !isOver(); steps += 1) {
            if (!folder || folder.inTrash) {
                const wanted = { requestId: randomUUID(), parentId: rootId, name: randomUUID() };
                folder = { id: (await anyClient().call('createFolder', wanted)).folderId, inTrash: false };
            }
            const opening = [overfill, moveLargeFile][lane] ?? uploadSome;
            await (steps % STEPS_A_ROUND === 0 ? opening : anyStep())().catch(noteNoRoom);
        }
    };
}
