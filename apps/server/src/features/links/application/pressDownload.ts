import { downloadsLeft, GRANT_LIFE_MS, MINUTE_MS, type ShareLink } from '@stowgate/shared';
import type { Precondition } from 'firebase-admin/firestore';

import { retryLostRaces } from '../../../infrastructure/contention';
import { passwordMatches } from '../../../infrastructure/passwordHash';
import type { ServerParts } from '../../../parts';
import { logTransfer } from '../../audit/application/eventLog';
import { LinkRefusal } from '../domain/linkRefusal';
import { afterWrongPassword } from '../domain/passwordTries';
import { grantTokenOf, hashOfPress, hashOfToken, newToken } from '../domain/tokens';
import { findLink, requireServing } from './findLink';

const DOUBLE_CLICK_MS = 2_000;

interface Press {
    linkToken: string;
    /** From the page's form, so the same for both clicks of a double click. A script need not send one. */
    pressToken: string | null;
    password: string;
    ip: string;
}

interface Granted {
    grantToken: string;
    link: ShareLink;
}

/**
 * Checks state, expiry, count and password, counts and logs one download, and gives its grant. Every outcome of a
 * password, right or wrong, is committed against the link as it was read before anyone is told of it. So presses
 * that arrive together take effect one at a time, and neither the count nor the five tries can be outrun.
 */
export async function pressDownload(parts: ServerParts, press: Press): Promise<Granted> {
    const { db, clock } = parts;
    const pressedAt = clock.now();
    const { link: found, secret } = await findLink(parts, press.linkToken);
    let passwordIsRight: boolean | undefined;

    return retryLostRaces(async () => {
        const stored = await db.shareLinks.doc(found.id).get();
        const link = { ...found, ...stored.data(), stoppedBy: found.stoppedBy };
        const unchanged = { lastUpdateTime: stored.updateTime };
        const repeated = await repeatedGrant(parts, link, press, pressedAt);
        if (repeated) return { link, grantToken: repeated };
        requireServing(link, clock.now());

        if (secret.passwordHash !== null) {
            if (press.password === '') throw new LinkRefusal('password_missing');
            passwordIsRight ??= await passwordMatches(secret.passwordHash, press.password);
            if (!passwordIsRight) {
                const tries = afterWrongPassword(link, clock.now());
                await stored.ref.update(tries, unchanged);
                requireServing({ ...link, ...tries }, clock.now());
                throw new LinkRefusal('password_wrong');
            }
        }
        return countDownload(parts, link, press, unchanged);
    });
}

/** The grant that this press already has, if it is a second click, or a retry after a reply that never came. */
async function repeatedGrant({ db }: ServerParts, link: ShareLink, press: Press, at: Date): Promise<string | null> {
    const { linkToken, pressToken } = press;
    if (pressToken === null || link.downloads === 0 || link.state === 'revoked' || link.stoppedBy) return null;
    const { docs } = await db.linkDownloads.where('pressHash', '==', hashOfPress(linkToken, pressToken)).get();
    const [last] = docs.map((download) => download.data()).sort((a, b) => b.serial - a.serial);
    if (!last) return null;

    const ageMs = at.getTime() - last.at.getTime();
    const isUnused = last.spentBytes === 0 && !last.deliveredAt && ageMs < GRANT_LIFE_MS;
    if (ageMs >= DOUBLE_CLICK_MS && !isUnused) return null;
    await db.linkDownloads.doc(last.id).update({ restartUntil: new Date(at.getTime() + MINUTE_MS) });
    return grantTokenOf(linkToken, pressToken, last.serial);
}

async function countDownload(
    parts: ServerParts,
    link: ShareLink,
    press: Press,
    unchanged: Precondition,
): Promise<Granted> {
    const { db, clock } = parts;
    const { companyId, createdBy, fileName, sizeBytes, expireAt } = link;
    const at = clock.now();
    const serial = link.downloads + 1;
    const counted = { ...link, downloads: serial };
    const pressToken = press.pressToken ?? newToken();
    const grantToken = grantTokenOf(press.linkToken, pressToken, serial);
    const id = hashOfToken(grantToken);

    const batch = db.firestore.batch();
    batch.update(
        db.shareLinks.doc(link.id),
        {
            downloads: serial,
            state: downloadsLeft(counted) === 0 ? 'exhausted' : 'active',
            grantsUntil: new Date(at.getTime() + GRANT_LIFE_MS),
        },
        unchanged,
    );
    batch.create(db.linkDownloads.doc(id), {
        id,
        companyId,
        createdBy,
        linkId: link.id,
        serial,
        pressHash: hashOfPress(press.linkToken, pressToken),
        at,
        activeAt: at,
        spentBytes: 0,
        reached: [],
        deliveredAt: null,
        restartUntil: null,
        expireAt,
    });
    logTransfer(parts, batch, {
        id,
        companyId,
        fileName,
        sizeBytes,
        direction: 'download',
        userId: null,
        userName: null,
        deviceType: 'link',
        viaLink: true,
        ip: press.ip,
    });
    await batch.commit();
    return { grantToken, link: counted };
}
