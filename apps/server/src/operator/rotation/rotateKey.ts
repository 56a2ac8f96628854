import { Refusal, sealedSchema } from '@stowgate/shared';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { retryLostRaces } from '../../infrastructure/contention';
import { pagesOf } from '../../infrastructure/pages';
import type { ServerParts } from '../../parts';
import { tryToOpen } from '../tryToOpen';
import { SEALED_FIELDS } from './sealedFields';

interface Rotation {
    rewrapped: number;
    unopened: { path: string; keyId: string }[];
}

/** Each secret names the key that wraps it, so a run can stop anywhere and the next one does the rest. */
export async function rotateKey(parts: ServerParts): Promise<Rotation> {
    await requireDeployedKey(parts);
    const rotation: Rotation = { rewrapped: 0, unopened: [] };
    for (const [collection, field] of SEALED_FIELDS) {
        for await (const { docs } of pagesOf(parts.db.firestore.collection(collection).select(field))) {
            const { rewrapped, unopened } = await rewrapPage(parts, docs, field);
            rotation.rewrapped += rewrapped;
            rotation.unopened.push(...unopened);
        }
    }
    return rotation;
}

/** Wrapping under a key that only this shell holds would lose every file. Only the service makes links. */
async function requireDeployedKey({ db, keys }: ServerParts): Promise<void> {
    const [proof] = (await db.linkSecrets.where('token.keyId', '==', keys.currentId).limit(1).get()).docs;
    if (proof && tryToOpen(keys, proof.data().token, proof.ref.path)) return;
    throw new Refusal(
        'not_ready',
        `Nothing shows that the service holds this key "${keys.currentId}". Deploy it, run check, and try again`,
    );
}

function rewrapPage(parts: ServerParts, page: DocumentSnapshot[], field: string): Promise<Rotation> {
    let attempts = 0;
    return retryLostRaces(async () => {
        attempts += 1;
        const documents = attempts === 1 ? page : await parts.db.firestore.getAll(...page.map(({ ref }) => ref));
        return rewrap(parts, documents, field);
    });
}

async function rewrap({ db, keys }: ServerParts, documents: DocumentSnapshot[], field: string): Promise<Rotation> {
    const rotation: Rotation = { rewrapped: 0, unopened: [] };
    const batch = db.firestore.batch();
    for (const stored of documents.filter(({ exists }) => exists)) {
        const { ref, updateTime } = stored;
        const sealed = sealedSchema.parse(stored.get(field));
        if (sealed.keyId === keys.currentId) continue;
        const secret = tryToOpen(keys, sealed, ref.path);
        if (secret) {
            batch.update(ref, { [field]: keys.seal(secret, ref.path) }, { lastUpdateTime: updateTime });
            rotation.rewrapped += 1;
        } else {
            rotation.unopened.push({ path: ref.path, keyId: sealed.keyId });
        }
    }
    if (rotation.rewrapped > 0) await batch.commit();
    return rotation;
}
