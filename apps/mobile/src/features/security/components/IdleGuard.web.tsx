import type { PropsWithChildren, ReactElement } from 'react';

import { Coverable, CoverContext } from '../../../components/Coverable';
import { GatePage } from '../../../components/GatePage';
import { useIdleSignOut } from '../hooks/useIdleSignOut';

export function IdleGuard({ children }: PropsWithChildren): ReactElement {
    const isAttended = useIdleSignOut();
    return (
        <CoverContext value={isAttended ? null : <GatePage title="Stowgate" />}>
            <Coverable>{children}</Coverable>
        </CoverContext>
    );
}
