import { useMemo } from 'react';

import { useAccount } from '../../../app/state/account';
import { rootsOf, type Root } from '../domain/roots';

export function useRoots(): Root[] {
    const account = useAccount();
    return useMemo(() => rootsOf(account), [account]);
}
