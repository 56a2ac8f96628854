import { periodSchema, type Dashboard, type Period } from '@stowgate/shared';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useAnswer, type Answer } from '../../../app/state/useAnswer';

interface DashboardState extends Answer<Dashboard> {
    period: Period;
    choosePeriod: (period: Period) => void;
}

export function useDashboard(): DashboardState {
    const navigation = useAppNavigation();
    const period = periodSchema.catch('24h').parse(useParams<'Dashboard'>()?.period);
    return {
        ...useAnswer('dashboard', { period }),
        period,
        choosePeriod: (chosen) => navigation.setParams({ period: chosen }),
    };
}
