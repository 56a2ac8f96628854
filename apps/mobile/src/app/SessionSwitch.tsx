import { useEffect, type ReactElement } from 'react';

import { FEATURES } from './features';
import { Shell } from './navigation/Shell';
import { SignedOut } from './SignedOut';
import { AccountProvider } from './state/account';
import { asRefusal } from './state/errors';
import { useClient, useObservable, useServices } from './state/services';
import { ToastProvider } from './state/toasts';

export function SessionSwitch(): ReactElement {
    const services = useServices();
    const session = useObservable(useClient().session);

    // Also at a signed-out start, which finishes a wipe that was cut short.
    useEffect(() => {
        if (session.phase !== 'signedOut') return;
        const wipes = [services.listCache.wipe(), ...FEATURES.map((feature) => feature.wipe?.(services))];
        Promise.all(wipes).catch(asRefusal);
    }, [services, session.phase]);

    // A toast can name a file, so it ends with its session.
    return (
        <ToastProvider key={session.phase}>
            {session.phase === 'signedOut' ? (
                <SignedOut reason={session.reason} />
            ) : (
                <AccountProvider key={session.userId} userId={session.userId}>
                    <Shell />
                </AccountProvider>
            )}
        </ToastProvider>
    );
}
