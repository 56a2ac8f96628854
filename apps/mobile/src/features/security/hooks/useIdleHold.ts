import { useEffect } from 'react';
import { Platform } from 'react-native';

import { holdBrowserActive } from '../services/browserActivity';

/** Keeps a browser from signing out while `busy`. A phone only locks, which stops no work. */
export function useIdleHold(busy: boolean): void {
    useEffect(() => (busy && Platform.OS === 'web' ? holdBrowserActive() : undefined), [busy]);
}
