import { createHash } from 'node:crypto';
import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIR } from '@stowgate/dev/stack/paths';
import { createKeyring } from '@stowgate/server/infrastructure/keyring';
import { Timestamp } from 'firebase-admin/firestore';

import { startTestStack, type TestStack } from '../support/stack';

const MASTER_KEY = { id: 'fixture', secret: createHash('sha256').update('stored-format fixture').digest() };

const inFixture = (name: string, file = '') => path.join(ROOT_DIR, 'test/fixtures', name, file);

/** A file's content, from the few words that a fixture keeps of it. */
export const contentOf = ({ text, sizeBytes = Buffer.byteLength(text) }) => Buffer.alloc(sizeBytes, text);

export function startFixtureStack() {
    return startTestStack({ adjust: (parts) => ({ ...parts, keys: createKeyring([MASTER_KEY]) }) });
}

/** Every document by its path, as it is stored: no schema fills in or drops a field. */
export async function storedDocuments({ db }: TestStack) {
    const lists = await Promise.all((await db.firestore.listCollections()).map((collection) => collection.get()));
    return Object.fromEntries(lists.flatMap(({ docs }) => docs).map((stored) => [stored.ref.path, stored.data()]));
}

/** `facts` is what the fixture's users would know: passwords, addresses of links, and what their files hold. */
export async function saveFixture(name: string, stack: TestStack, documents: object, facts: object) {
    const tagged = (_key, value) => (value instanceof Timestamp ? { $timestamp: value.toDate() } : value);
    await rm(inFixture(name), { recursive: true, force: true });
    await mkdir(inFixture(name), { recursive: true });
    await cp(stack.settings.blobDir, inFixture(name, 'blobs'), { recursive: true });
    for (const [file, contents] of Object.entries({ documents, facts })) {
        await writeFile(inFixture(name, `${file}.json`), `${JSON.stringify(contents, tagged, 1)}\n`);
    }
}

/** Also puts the server's clock back to when the fixture was written, so that nothing in it ever expires. */
export async function loadFixture(name: string, { db, clock, settings }: TestStack) {
    const untagged = (_key, value) => (value?.$timestamp ? new Date(value.$timestamp) : value);
    const read = async (file: string) => JSON.parse(await readFile(inFixture(name, file), 'utf8'), untagged);
    const [documents, facts] = await Promise.all([read('documents.json'), read('facts.json')]);
    const batch = db.firestore.batch();
    for (const [at, fields] of Object.entries(documents)) batch.create(db.firestore.doc(at), fields);
    await batch.commit();
    await cp(inFixture(name, 'blobs'), settings.blobDir, { recursive: true });
    clock.set(new Date(facts.writtenAt));
    return facts;
}
