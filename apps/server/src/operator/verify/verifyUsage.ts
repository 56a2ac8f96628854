import { countOf, type AuditFacts, type User } from '@stowgate/shared';
import type { Transaction } from 'firebase-admin/firestore';

import { logAction, operatorAt } from '../../features/audit/application/eventLog';
import { retryLostRaces } from '../../infrastructure/contention';
import type { Database } from '../../infrastructure/database';
import { documentsOf } from '../../infrastructure/pages';
import type { ServerParts } from '../../parts';
import type { Finding } from './finding';
import { recountUsage, type Usage } from './recountUsage';

interface Miscount {
    user: User;
    counted: Usage;
}

export async function verifyUsage(parts: ServerParts, companyId: string, repair: boolean): Promise<Finding[]> {
    const { db } = parts;
    // Reading at a fixed time takes no locks, and may last an hour where a transaction ends after 270 s.
    const { readTime } = await db.companies.doc(companyId).get();
    const miscounts = await db.firestore.runTransaction((snapshot) => findMiscounts(db, snapshot, companyId), {
        readOnly: true,
        readTime,
    });
    const findings: Finding[] = [];
    for (const { user, counted } of miscounts) {
        findings.push({
            kind: 'usage',
            path: db.users.doc(user.id).path,
            message: `has ${inWords(user)}, but the recount gives ${inWords(counted)}`,
            repaired: repair && (await setRight(parts, { user, counted })),
        });
    }
    return findings;
}

async function findMiscounts(db: Database, snapshot: Transaction, companyId: string): Promise<Miscount[]> {
    const usageOf = await recountUsage(db, snapshot, companyId);
    const miscounts: Miscount[] = [];
    for await (const user of documentsOf(db.users.where('companyId', '==', companyId), snapshot)) {
        const counted = usageOf(user.id);
        if (!isSame(user, counted)) miscounts.push({ user, counted });
    }
    return miscounts;
}

/** A user whose usage has moved since the recount is left for the next run. */
function setRight(parts: ServerParts, { user, counted }: Miscount): Promise<boolean> {
    return retryLostRaces(async () => {
        const stored = await parts.db.users.doc(user.id).get();
        const present = stored.data();
        if (!present || !isSame(present, user)) return false;
        const batch = parts.db.firestore.batch().update(stored.ref, counted, { lastUpdateTime: stored.updateTime });
        logAction(parts, batch, operatorAt(user.companyId), {
            area: 'users',
            action: 'Corrected usage',
            targetId: user.id,
            targetName: user.name,
            before: factsOf(user),
            after: factsOf(counted),
        });
        await batch.commit();
        return true;
    });
}

function isSame(a: Usage, b: Usage): boolean {
    return a.usedBytes === b.usedBytes && a.reservedBytes === b.reservedBytes;
}

function inWords({ usedBytes, reservedBytes }: Usage): string {
    return `${usedBytes} bytes used and ${reservedBytes} reserved`;
}

function factsOf({ usedBytes, reservedBytes }: Usage): AuditFacts {
    return { Used: countOf(usedBytes, 'byte'), Reserved: countOf(reservedBytes, 'byte') };
}
