import {
    accountBar,
    isRefusal,
    mayCreateLink,
    Refusal,
    type LinkStop,
    type ShareLink,
    type StoredFile,
    type User,
} from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { openFile } from '../../files/application/access';
import { groupOf } from '../../user/application/groupOf';

/** The file, if the user may hand it to people outside. */
export async function openFileToShare(parts: ServerParts, user: User, fileId: string): Promise<StoredFile> {
    if (!mayCreateLink(await groupOf(parts, user), 'download')) {
        throw new Refusal('forbidden', 'Only people in a group with the right to create links can do that');
    }
    return openFile(parts, user, fileId, 'download');
}

/** A link serves only while its creator could make it again. */
export async function currentStop(parts: ServerParts, link: ShareLink): Promise<LinkStop | null> {
    const creator = (await parts.db.users.doc(link.createdBy).get()).data();
    if (!creator || accountBar(creator, parts.clock.now())) return 'creator_locked';
    try {
        await openFileToShare(parts, creator, link.fileId);
        return null;
    } catch (error) {
        if (isRefusal(error, 'forbidden')) return 'right_lost';
        if (isRefusal(error, 'not_found')) return 'file_deleted';
        throw error;
    }
}

/** `currentStop`, also written where the sender sees it. */
export async function refreshStop(parts: ServerParts, link: ShareLink): Promise<LinkStop | null> {
    const stoppedBy = await currentStop(parts, link);
    if (stoppedBy !== link.stoppedBy) await parts.db.shareLinks.doc(link.id).update({ stoppedBy });
    return stoppedBy;
}

export function mayManage(user: User, link: ShareLink | undefined): link is ShareLink {
    return link?.companyId === user.companyId && (link.createdBy === user.id || user.role === 'admin');
}
