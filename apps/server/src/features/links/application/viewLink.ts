import { downloadsLeft } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { findLink, requireServing } from './findLink';

/** All that someone who holds only the address may know. */
export interface LinkView {
    companyName: string;
    senderName: string;
    /** Null behind a password. */
    fileName: string | null;
    sizeBytes: number;
    expiresAt: Date;
    downloadsLeft: number | null;
}

/** Looking at a link costs no download. */
export async function viewLink(parts: ServerParts, token: string): Promise<LinkView> {
    const { link } = await findLink(parts, token);
    requireServing(link, parts.clock.now());
    const company = (await parts.db.companies.doc(link.companyId).get()).data();
    return {
        companyName: company?.name ?? '',
        senderName: link.createdByName,
        fileName: link.hasPassword ? null : link.fileName,
        sizeBytes: link.sizeBytes,
        expiresAt: link.expiresAt,
        downloadsLeft: downloadsLeft(link),
    };
}
