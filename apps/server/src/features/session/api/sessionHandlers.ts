import { LEASE_MS } from '@stowgate/shared';

import type { Handlers } from '../../../api/handlers';
import { signIn } from '../application/signIn';

export const sessionHandlers = {
    signIn,
    async signOut({ db }, { session }) {
        await db.sessions.doc(session.id).update({ endedBy: 'signed_out' });
    },
    async renewLease({ db }, { session, company }) {
        // Rules compare the lease with Firestore's own time, so it does not follow the clock that was handed in.
        const leaseUntil = new Date(Date.now() + LEASE_MS);
        if (company.networkEnforce) await db.sessions.doc(session.id).update({ leaseUntil });
        return { enforced: company.networkEnforce };
    },
} satisfies Partial<Handlers>;
