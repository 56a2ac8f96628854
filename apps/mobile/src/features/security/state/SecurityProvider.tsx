import type { PropsWithChildren, ReactElement } from 'react';

import { IdleGuard } from '../components/IdleGuard';
import { IdleSettingContext, useStoredIdleSetting } from './idleSetting';

export function SecurityProvider({ children }: PropsWithChildren): ReactElement {
    return (
        <IdleSettingContext value={useStoredIdleSetting()}>
            <IdleGuard>{children}</IdleGuard>
        </IdleSettingContext>
    );
}
