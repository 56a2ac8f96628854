import { countOf } from '@stowgate/shared';
import { useEffect } from 'react';

import { keepWorking, showWorkProgress } from '../../../services/backgroundWork';
import { useIdleHold } from '../../security/hooks/useIdleHold';
import { fractionOf } from '../domain/summary';
import { useQueueState } from './useQueueState';

/** While anything is queued or running, neither idle sign-out nor leaving the app ends it. */
export function useKeepAlive(): void {
    const { summary } = useQueueState();
    const { active } = summary;
    const busy = active > 0;
    const percent = Math.floor(fractionOf(summary) * 100);

    useIdleHold(busy);
    useEffect(() => (busy ? keepWorking() : undefined), [busy]);
    useEffect(() => {
        if (active > 0) showWorkProgress(`${countOf(active, 'file')} left`, percent);
    }, [active, percent]);
}
