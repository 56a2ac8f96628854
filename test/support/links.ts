import { randomBytes, randomUUID } from 'node:crypto';

import { receiptAt, type CallRequest } from '@stowgate/shared';

import type { Person } from './company';
import { upload } from './files';
import type { TestStack } from './stack';

type Terms = Omit<CallRequest<'createLink'>, 'fileId'>;
type Shared = Terms & { name?: string; bytes?: Buffer; folderId?: string };

export type TestLink = Awaited<ReturnType<typeof linkTo>>;

/** A link to a stored file, with what a recipient can do to it and what its sender can see of it. */
export async function linkTo(stack: TestStack, sender: Person, fileId: string, terms: Terms = {}) {
    const link = await sender.call('createLink', { linkId: randomUUID(), fileId, ...terms });
    const stored = async () => (await stack.db.shareLinks.doc(link.linkId).get()).data();
    const press = (fields: Record<string, string> = {}) =>
        fetch(link.url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
    const downloads = async () =>
        (await stack.db.linkDownloads.where('linkId', '==', link.linkId).get()).docs
            .map((download) => download.data())
            .sort((a, b) => a.serial - b.serial);
    return {
        ...link,
        fileId,
        stored,
        press,
        downloads,
        grant: async (fields: Record<string, string> = {}) => (await press(fields)).headers.get('location'),
        async receipts() {
            const { sizeBytes } = await stored();
            return (await downloads()).map((download) => receiptAt(download, sizeBytes, stack.clock.now()));
        },
        async logRows() {
            const { docs } = await stack.db.transferEvents.where('fileName', '==', (await stored()).fileName).get();
            return docs.map((row) => row.data()).filter((row) => row.viaLink);
        },
    };
}

/** Uploads a file and makes a link to it. */
export async function share(stack: TestStack, sender: Person, shared: Shared = {}) {
    const { name = `${randomUUID()}.bin`, bytes = randomBytes(1_000), folderId = sender.myBoxId, ...terms } = shared;
    const { fileId } = await upload(sender, folderId, name, bytes);
    return { ...(await linkTo(stack, sender, fileId, terms)), name, bytes };
}

export async function bodyOf(response: Response | Promise<Response>) {
    return Buffer.from(await (await response).arrayBuffer());
}

/** A page's status and heading. */
export async function verdictOf(answer: Response | Promise<Response>) {
    const response = await answer;
    return [response.status, /<h1>(.*)<\/h1>/.exec(await response.text())?.[1]];
}
