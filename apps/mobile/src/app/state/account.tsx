import type { Company, FolderAccess, Group, User } from '@stowgate/shared';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Splash } from '../../components/Splash';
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
}

const [AccountContext, useAccount] = requiredContext<Account>('Account');
export { useAccount };

export function AccountProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactElement {
    const client = useClient();
    const user = useLiveDocument('users', userId);
    const groupId = user.document?.groupId;
    const company = useLiveDocument('companies', user.document?.companyId);
    const group = useLiveDocument('groups', groupId);
    const principalIds = groupId ? [userId, groupId] : [userId];
    const grants = useLiveQuery(
        user.document ? { collection: 'folderAccess', where: [['principalId', 'in', principalIds]] } : null,
    );

    const account = useMemo(
        () =>
            user.document && company.document
                ? {
                      user: user.document,
                      company: company.document,
                      group: group.document ?? null,
                      grants: grants.rows ?? [],
                  }
                : null,
        [user.document, company.document, group.document, grants.rows],
    );
    if (account) return <AccountContext value={account}>{children}</AccountContext>;

    const retry = (): void => [user, company, group, grants].forEach((source) => source.retry());
    return (
        <Splash problem={(user.error ?? company.error)?.message} onRetry={retry}>
            <Button label="Sign out" kind="secondary" onPress={() => void client.signOut()} />
        </Splash>
    );
}
