import { useEffect } from 'react';
import { Platform } from 'react-native';

import { holdBrowserActive } from '../services/idleHolds';

/** Keeps a browser from signing out while `busy`. A phone only locks, which stops no work. */
export function useIdleHold(busy: boolean): void {
    useEffect(() => (busy && Platform.OS === 'web' ? holdBrowserActive() : undefined), [busy]);
}
