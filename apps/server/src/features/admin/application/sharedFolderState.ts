import {
    Refusal,
    RIGHT_LABELS,
    type AuditFacts,
    type Folder,
    type FolderAccess,
    type FolderMember,
} from '@stowgate/shared';

import { readAll } from '../../../infrastructure/database';
import type { ServerParts } from '../../../parts';
import { ownedBy } from '../domain/ownership';
import type { Change } from './change';

/** Null when there is no such folder. A My Box or a subfolder is refused: a grant on one would be a way into it. */
export async function readSharedFolder(
    { db }: ServerParts,
    { transaction, company }: Change,
    folderId: string,
): Promise<{ folder: Folder; grants: FolderAccess[] } | null> {
    const stored = (await transaction.get(db.folders.doc(folderId))).data();
    if (!stored) return null;
    const folder = ownedBy(company, stored);
    if (folder.kind !== 'shared' || folder.rootId !== folder.id) throw new Refusal('not_found');
    const { docs } = await transaction.get(db.folderAccess.where('folderId', '==', folderId));
    return { folder, grants: docs.map((grant) => grant.data()) };
}

/** The folder's name and each member's right. Refuses a member who is not the company's. */
export async function sharedFolderFacts(
    { db }: ServerParts,
    { transaction, company }: Change,
    name: string,
    members: FolderMember[],
): Promise<AuditFacts> {
    const refs = members.map(({ principalType, principalId }) =>
        principalType === 'user' ? db.users.doc(principalId) : db.groups.doc(principalId),
    );
    const principals = await readAll(transaction, refs);
    const facts: AuditFacts = { Name: name };
    for (const [index, { right }] of members.entries()) {
        const principal = principals[index];
        if (principal?.companyId !== company.id) {
            throw new Refusal('not_found', 'One of these members no longer exists', { field: 'members' });
        }
        const label =
            'loginId' in principal ? `User ${principal.name} (${principal.loginId})` : `Group ${principal.name}`;
        facts[label] = RIGHT_LABELS[right];
    }
    return facts;
}
