import type { Client, Observable } from '@stowgate/client';
import { useSyncExternalStore } from 'react';

import type { AppServices } from '../../services/appServices';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<AppServices>('AppServices');
export const [ClientContext, useClient] = requiredContext<Client>('Client');

export function useObservable<Value>({ subscribe, get }: Observable<Value>): Value {
    return useSyncExternalStore(subscribe, get);
}

export function useOnline(): boolean {
    return useObservable(useClient().connectivity);
}
