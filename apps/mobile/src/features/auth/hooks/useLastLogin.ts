import { useEffect, useState } from 'react';

import { readLastLogin, type LastLogin } from '../services/lastLogin';

export function useLastLogin(): LastLogin | undefined {
    const [lastLogin, setLastLogin] = useState<LastLogin>();
    useEffect(() => void readLastLogin().then(setLastLogin), []);
    return lastLogin;
}
