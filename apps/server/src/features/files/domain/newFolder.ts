import { nameFields, type Folder, type FolderKind, type User } from '@stowgate/shared';

export function newRootFolder(root: { id: string; kind: FolderKind; name: string }, creator: User, now: Date): Folder {
    return {
        ...root,
        ...nameFields(root.name),
        companyId: creator.companyId,
        rootId: root.id,
        parentId: null,
        ownerUserId: root.kind === 'mybox' ? creator.id : null,
        createdBy: creator.id,
        createdByName: creator.name,
        updatedAt: now,
        deletedAt: null,
        deletedByName: null,
        pathHint: [],
        levelsBelow: 0,
    };
}
