import type { Client } from '@stowgate/client';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Splash } from '../components/Splash';
import { asRefusal } from './state/errors';
import { ClientContext, useServices } from './state/services';

export function Connection({ children }: PropsWithChildren): ReactElement {
    const services = useServices();
    const [state, setState] = useState<{ client?: Client; problem?: string }>({});

    const connect = useCallback(() => {
        services.connect().then(
            (client) => setState({ client }),
            (error: unknown) => setState({ problem: asRefusal(error).message }),
        );
    }, [services]);
    useEffect(connect, [connect]);

    function retry(): void {
        setState({});
        connect();
    }

    if (!state.client) return <Splash problem={state.problem} onRetry={retry} />;
    return <ClientContext value={state.client}>{children}</ClientContext>;
}
