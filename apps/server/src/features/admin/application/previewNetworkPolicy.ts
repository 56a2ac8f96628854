import {
    DAY_MS,
    NETWORK_PREVIEW_DAYS,
    siteOfAddress,
    type CallInput,
    type LoginEvent,
    type NetworkPreview,
} from '@stowgate/shared';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import { sitesOf } from '../../../infrastructure/networkSites';
import type { ServerParts } from '../../../parts';

/** Keeps the preview inside a call's time-out. */
const MAX_SIGN_INS_CHECKED = 30_000;

export async function previewNetworkPolicy(
    { db, clock }: ServerParts,
    { company, ip: address }: Caller,
    { withoutSiteId }: CallInput<'previewNetworkPolicy'>,
): Promise<NetworkPreview> {
    const sites = (await sitesOf(db, company.id)).filter(({ id }) => id !== withoutSiteId);
    const signIns = db.loginEvents
        .where('companyId', '==', company.id)
        .where('result', '==', 'success')
        .where('at', '>=', new Date(clock.now().getTime() - NETWORK_PREVIEW_DAYS * DAY_MS))
        .orderBy('at', 'desc')
        .limit(MAX_SIGN_INS_CHECKED)
        .stream() as unknown as AsyncIterable<QueryDocumentSnapshot<LoginEvent>>;

    const admitted = new Map<string, boolean>();
    const refused = new Map<string, NetworkPreview['refused'][number]>();
    let signInCount = 0;
    for await (const signIn of signIns) {
        const { userId, userName, loginIdTried, ip, location, at } = signIn.data();
        signInCount += 1;
        if (!admitted.has(ip)) admitted.set(ip, siteOfAddress(sites, ip) !== undefined);
        if (!userId || admitted.get(ip)) continue;
        const latest = refused.get(userId) ?? {
            userId,
            userName: userName ?? loginIdTried,
            ip,
            location,
            at,
            count: 0,
        };
        refused.set(userId, { ...latest, count: latest.count + 1 });
    }
    return {
        address,
        siteName: siteOfAddress(sites, address)?.name ?? null,
        signInCount,
        complete: signInCount < MAX_SIGN_INS_CHECKED,
        refused: [...refused.values()],
    };
}
