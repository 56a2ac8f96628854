import type { AuditFacts } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { actorOf, logAction } from '../../audit/application/eventLog';
import { entryRefOf, type Entry, type Place } from '../domain/entry';
import type { Change } from '../infrastructure/change';

interface Deed {
    verb: 'Renamed' | 'Moved' | 'Deleted' | 'Restored' | 'Permanently deleted' | 'Restored version of';
    entry: Entry;
    before?: AuditFacts;
    after?: AuditFacts;
}

/** Only shared folders are audited: what is in a My Box is not for admins to read. */
export function auditEntry(parts: ServerParts, change: Change, caller: Caller, { verb, entry, ...facts }: Deed): void {
    if (entry.rootId === caller.user.myBoxId) return;
    logAction(parts, change.batch, actorOf(caller), {
        area: 'files',
        action: `${verb} ${entryRefOf(entry).kind}`,
        targetId: entry.id,
        targetName: entry.name,
        ...facts,
    });
}

export function pathFacts({ path }: Place, name: string): AuditFacts {
    return { Path: [...path.map((folder) => folder.name), name].join('/') };
}

/** The way to an item in Trash may be gone, so only its root is named. */
export async function auditPurge(parts: ServerParts, change: Change, caller: Caller, entries: Entry[]): Promise<void> {
    for (const entry of entries) {
        const root = await change.get(parts.db.folders.doc(entry.rootId));
        const before = { ...(root && { 'Shared folder': root.name }) };
        auditEntry(parts, change, caller, { verb: 'Permanently deleted', entry, before });
    }
}
