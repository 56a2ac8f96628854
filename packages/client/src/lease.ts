import { LEASE_RENEWAL_MS } from '@stowgate/shared';

import type { Call } from './calls';

/** Under network enforcement, rules serve only a session that has lately called from a registered address. */
export interface Lease {
    /** Renews now, and each minute from then on for as long as the company enforces its networks. */
    renew(): Promise<void>;
    stop(): void;
}

export function createLease(call: Call): Lease {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let renewing: Promise<void> | undefined;

    async function renewNow(): Promise<void> {
        clearTimeout(timer);
        // A failed renewal needs no report of its own: the next refused read asks again and shows why.
        timer = setTimeout(() => void renew().catch(() => undefined), LEASE_RENEWAL_MS);
        const { enforced } = await call('renewLease', {});
        if (!enforced) clearTimeout(timer);
    }

    function renew(): Promise<void> {
        renewing ??= renewNow().finally(() => (renewing = undefined));
        return renewing;
    }

    return { renew, stop: () => clearTimeout(timer) };
}
