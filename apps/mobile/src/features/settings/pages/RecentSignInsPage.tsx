import { formatDateTime, LOGIN_RESULT_LABELS, type LoginEvent } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAccount } from '../../../app/state/account';
import { usePagedQuery } from '../../../app/state/liveData';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LocationCredit } from '../../../components/LocationCredit';
import { Page } from '../../../components/Page';
import { Words } from '../../../components/Words';
import { DEVICE_ICONS } from '../../auth/components/deviceLook';
import { toneOfResult } from '../../auth/components/loginLook';

export function RecentSignInsPage(): ReactElement {
    const { user } = useAccount();
    const attempts = usePagedQuery({
        collection: 'loginEvents',
        where: [
            ['companyId', '==', user.companyId],
            ['userId', '==', user.id],
        ],
        orderBy: ['at', 'desc'],
    });
    return (
        <Page
            layout="list"
            narrow
            icon="history"
            overline="Settings"
            title="Recent Sign-ins"
            subtitle="Not you? Change your password"
        >
            <DataList
                source={attempts}
                empty={<EmptyState icon="history" message="No sign-ins in the last year" />}
                renderRow={(attempt) => <AttemptRow {...attempt} />}
            />
            <LocationCredit />
        </Page>
    );
}

function AttemptRow({ result, deviceType, deviceLabel, at, siteName, location, ip }: LoginEvent): ReactElement {
    const place = siteName ?? (location === 'unknown' ? 'Unknown place' : location);
    return (
        <ListRow
            icon={DEVICE_ICONS[deviceType]}
            tone={toneOfResult(result)}
            title={LOGIN_RESULT_LABELS[result]}
            detail={`${formatDateTime(at)} · ${deviceLabel}`}
        >
            <Words size="caption" color="secondary">{`${place} · ${ip}`}</Words>
        </ListRow>
    );
}
