import type { Company, FolderAccess, Group, User } from '@stowgate/shared';
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Splash } from '../../components/Splash';
import { asRefusal } from './errors';
import { useLiveDocument, useLiveQuery } from './liveData';
import { requiredContext } from './requiredContext';
import { useClient } from './services';

/** Who is signed in and what they may do, all of it live. */
export interface Account {
    user: User;
    company: Company;
    group: Group | null;
    /** The shared folders granted to the user or their group. */
    grants: FolderAccess[];
    /** False until the grants have come. */
    rightsKnown: boolean;
    /** Reads all of this again. Every 403 from the server does so by itself. */
    refreshRights: () => void;
}

const [AccountContext, useAccount] = requiredContext<Account>('Account');
export { useAccount };

/** The token names the company a round trip before the user's document does, so a failure here costs only that. */
function useClaimedCompanyId(): string | undefined {
    const { session } = useClient();
    const [companyId, setCompanyId] = useState<string>();
    useEffect(() => {
        session.claims().then((claims) => setCompanyId(claims.companyId), asRefusal);
    }, [session]);
    return companyId;
}

export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactElement {
    const client = useClient();
    const user = useLiveDocument('users', userId);
    const groupId = user.document?.groupId;
    const claimedCompanyId = useClaimedCompanyId();
    const company = useLiveDocument('companies', user.document?.companyId ?? claimedCompanyId);
    const group = useLiveDocument('groups', groupId);
    const principalIds = groupId ? [userId, groupId] : [userId];
    const grants = useLiveQuery(
        user.document ? { collection: 'folderAccess', where: [['principalId', 'in', principalIds]] } : null,
    );

    const { retry: retryUser } = user;
    const { retry: retryCompany } = company;
    const { retry: retryGroup } = group;
    const { retry: retryGrants } = grants;
    const refreshRights = useCallback(() => {
        for (const retry of [retryUser, retryCompany, retryGroup, retryGrants]) retry();
    }, [retryUser, retryCompany, retryGroup, retryGrants]);
    useEffect(() => client.session.denials.subscribe(refreshRights), [client, refreshRights]);

    const account = useMemo(() => {
        if (!user.document || !company.document) return null;
        const rights = { group: group.document ?? null, grants: grants.rows ?? [], refreshRights };
        const rightsKnown = grants.rows !== null || grants.error !== null;
        return { ...rights, rightsKnown, user: user.document, company: company.document };
    }, [user.document, company.document, group.document, grants.rows, grants.error, refreshRights]);
    if (account) return <AccountContext value={account}>{children}</AccountContext>;

    return (
        <Splash problem={(user.error ?? company.error)?.message} onRetry={refreshRights}>
            <Button label="Sign out" kind="secondary" onPress={() => void client.signOut()} />
        </Splash>
    );
}
