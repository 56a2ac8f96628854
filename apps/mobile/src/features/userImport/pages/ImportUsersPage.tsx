import type { ReactElement } from 'react';

import { Page } from '../../../components/Page';
import { DryRun } from '../components/DryRun';
import { ImportProgress } from '../components/ImportProgress';
import { ImportStart } from '../components/ImportStart';
import { useUserImport } from '../hooks/useUserImport';

export function ImportUsersPage(): ReactElement {
    const { current, ...controls } = useUserImport();
    const Step = current?.sentCount ? ImportProgress : DryRun;
    return (
        <Page
            icon="account-multiple-plus-outline"
            overline="Console"
            title="Import users"
            subtitle={current?.fileName}
            layout={current ? 'list' : 'form'}
        >
            {current ? <Step current={current} {...controls} /> : <ImportStart {...controls} />}
        </Page>
    );
}
