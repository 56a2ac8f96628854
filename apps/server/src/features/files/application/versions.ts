import { fileContentSchema, MAX_VERSIONS, type FileContent, type FileVersion, type StoredFile } from '@stowgate/shared';

import type { Change } from '../infrastructure/change';
import { charge } from './usage';

export function revisedIds(files: StoredFile[]): string[] {
    return files.filter(({ revision }) => revision > 0).map(({ id }) => id);
}

export function loadVersions(change: Change, files: StoredFile[]): Promise<FileVersion[]> {
    return change.queryAnyOf(change.db.fileVersions, 'fileId', revisedIds(files));
}

/** Gives the file a new content, keeps the old one as a version, and moves the charge from one to the other. */
export function swapContent(change: Change, file: StoredFile, content: FileContent): void {
    const { id: fileId, companyId, rootId, revision, storageRef } = file;
    change.create(change.db.fileVersions.doc(storageRef), {
        ...fileContentSchema.parse(file),
        id: storageRef,
        companyId,
        rootId,
        fileId,
        revision,
        replacedAt: content.updatedAt,
    });
    change.update(change.db.files.doc(fileId), { ...content, revision: revision + 1 });
    charge(change, file.uploadedBy, -file.sizeBytes);
    charge(change, content.uploadedBy, content.sizeBytes);
}

/** Of the versions that the change has loaded or made, drops all but each file's newest. */
export function dropSurplusVersions(change: Change): Promise<void> {
    const counts = new Map<string, number>();
    const surplus: FileVersion[] = [];
    for (const version of change.peekAll(change.db.fileVersions).sort((a, b) => b.revision - a.revision)) {
        const count = (counts.get(version.fileId) ?? 0) + 1;
        counts.set(version.fileId, count);
        if (count > MAX_VERSIONS) surplus.push(version);
    }
    return dropVersions(change, surplus);
}

/** Their blobs keep their `keepUntil`, since a link may still serve one. */
export async function dropVersions(change: Change, versions: FileVersion[]): Promise<void> {
    const { db } = change;
    await change.load(versions.map(({ storageRef }) => db.blobs.doc(storageRef)));
    for (const { id, storageRef } of versions) {
        change.delete(db.fileVersions.doc(id));
        if (change.peek(db.blobs.doc(storageRef))) change.update(db.blobs.doc(storageRef), { state: 'dead' });
    }
}
