import { countOf } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { useClient } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { useQueueState } from '../../transfers/hooks/useQueueState';

export function SignOutButton(): ReactElement {
    const client = useClient();
    const { transfers, summary } = useQueueState();
    const unfinished = transfers.length - summary.finished;
    const [asking, setAsking] = useState(false);
    const signOut = useAction(() => client.signOut());
    return (
        <>
            <Button
                label="Sign out"
                kind="secondary"
                icon="logout"
                busy={signOut.busy}
                onPress={unfinished > 0 ? () => setAsking(true) : signOut.run}
            />
            {asking && (
                <ConfirmDialog
                    icon="logout"
                    danger
                    title="Sign out now?"
                    consequence={`${countOf(unfinished, 'unfinished transfer')} will be dropped.`}
                    confirmLabel="Sign out"
                    onConfirm={() => client.signOut()}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}
