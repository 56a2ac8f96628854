import {
    fileContentSchema,
    formatSize,
    Refusal,
    type AuditFacts,
    type CallInput,
    type FileContent,
} from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { commitChange } from '../infrastructure/change';
import { auditEntry, pathFacts } from './fileAudit';
import { holdPlace, loadStanding, permitted, placeOf } from './standing';
import { requireSpace } from './usage';
import { swapContent } from './versions';

export function restoreVersion(
    parts: ServerParts,
    caller: Caller,
    { fileId, versionId }: CallInput<'restoreVersion'>,
): Promise<void> {
    const { db, clock } = parts;
    return commitChange(db, async (change) => {
        const [version] = await Promise.all([
            change.get(db.fileVersions.doc(versionId)),
            loadStanding(change, caller.user, [{ kind: 'file', id: fileId }]),
        ]);
        const file = permitted(change, caller.user, db.files.doc(fileId), 'upload');
        const place = placeOf(change, file);
        if (file.storageRef === versionId) return;
        if (version?.fileId !== fileId) throw new Refusal('not_found', 'That version is no longer kept');
        const growth = version.sizeBytes - (version.uploadedBy === file.uploadedBy ? file.sizeBytes : 0);
        if (growth > 0) await requireSpace(change, caller.user, { [version.uploadedBy]: growth });

        holdPlace(change, place);
        change.delete(db.fileVersions.doc(versionId));
        swapContent(change, file, { ...fileContentSchema.parse(version), updatedAt: clock.now() });
        const factsOf = ({ sizeBytes, uploadedByName }: FileContent): AuditFacts => ({
            ...pathFacts(place, file.name),
            Size: formatSize(sizeBytes),
            'Uploaded by': uploadedByName,
        });
        const [before, after] = [factsOf(file), factsOf(version)];
        auditEntry(parts, change, caller, { verb: 'Restored version of', entry: file, before, after });
    });
}
