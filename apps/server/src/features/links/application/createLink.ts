import { randomUUID } from 'node:crypto';

import { DAY_MS, GRANT_LIFE_MS, Refusal, type CallInput, type CallOutput, type ShareLink } from '@stowgate/shared';
import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';

import type { Caller } from '../../../api/caller';
import { retryLostRaces } from '../../../infrastructure/contention';
import { readAll } from '../../../infrastructure/database';
import { hashPassword } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { publicAddress } from '../domain/addresses';
import { hashOfToken, newToken } from '../domain/tokens';
import { openFileToShare } from './linkAccess';

interface Issued {
    link: ShareLink;
    token: string;
}

export async function createLink(
    parts: ServerParts,
    caller: Caller,
    input: CallInput<'createLink'>,
): Promise<CallOutput<'createLink'>> {
    const { linkId = randomUUID() } = input;
    const { link, token } = await retryLostRaces(
        async () => (await issuedBefore(parts, linkId)) ?? issue(parts, caller, linkId, input),
    );
    // An admin can read every link's id, and must not get its address by asking again.
    if (link.createdBy !== caller.user.id || link.fileId !== input.fileId) throw new Refusal('conflict');
    return { linkId, url: publicAddress(parts.settings, token).href, expiresAt: link.expiresAt };
}

async function issuedBefore({ db, keys }: ServerParts, id: string): Promise<Issued | undefined> {
    const [link, secret] = await readAll(db, [db.shareLinks.doc(id), db.linkSecrets.doc(id)]);
    return link && secret && { link, token: keys.open(secret.token, `linkSecrets/${id}`).toString() };
}

async function issue(parts: ServerParts, caller: Caller, id: string, input: CallInput<'createLink'>): Promise<Issued> {
    const { db, keys, clock } = parts;
    const { password, maxDownloads, days } = input;
    const file = await openFileToShare(parts, caller.user, input.fileId);
    const passwordHash = password === null ? null : await hashPassword(password);
    const stored = await db.blobs.doc(file.storageRef).get();
    const blob = stored.data();
    if (blob?.state !== 'whole') throw new Refusal('not_found');

    const createdAt = clock.now();
    const expiresAt = new Date(createdAt.getTime() + days * DAY_MS);
    const expireAt = addYears(expiresAt, 1);
    const token = newToken();
    const link: ShareLink = {
        id,
        companyId: caller.company.id,
        createdBy: caller.user.id,
        createdByName: caller.user.name,
        createdAt,
        fileId: file.id,
        fileName: file.name,
        sizeBytes: file.sizeBytes,
        storageRef: file.storageRef,
        checksum: file.checksum,
        hasPassword: password !== null,
        maxDownloads,
        downloads: 0,
        deliveries: 0,
        expiresAt,
        state: 'active',
        stoppedBy: null,
        wrongPasswordsAt: [],
        blockedUntil: null,
        grantsUntil: null,
        expireAt,
    };

    const batch = db.firestore.batch();
    batch.create(db.shareLinks.doc(id), link);
    batch.create(db.linkSecrets.doc(id), {
        id,
        tokenHash: hashOfToken(token),
        token: keys.seal(Buffer.from(token), `linkSecrets/${id}`),
        passwordHash,
        expireAt,
    });
    const keepUntil = max([expiresAt.getTime() + GRANT_LIFE_MS, blob.keepUntil ?? 0]);
    batch.update(stored.ref, { keepUntil }, { lastUpdateTime: stored.updateTime });
    logAction(parts, batch, actorOf(caller), {
        area: 'links',
        action: 'Created link',
        targetId: id,
        targetName: file.name,
        after: {
            Password: link.hasPassword ? 'Yes' : 'No',
            'Maximum downloads': `${maxDownloads ?? 'Unlimited'}`,
            'Expiry in days': `${days}`,
        },
    });
    await batch.commit();
    return { link, token };
}
