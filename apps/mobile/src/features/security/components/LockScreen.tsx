import type { ReactElement } from 'react';
import { BackHandler } from 'react-native';

import { useClient } from '../../../app/state/services';
import { useAction, type Action } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { GatePage } from '../../../components/GatePage';
import { useBackButton } from '../../../components/useBackButton';

const leaveApp = (): void => BackHandler.exitApp();

export function LockScreen({ unlock }: { unlock: Action }): ReactElement {
    const client = useClient();
    const signOut = useAction(() => client.signOut());

    // Back must leave the app, not move through the screens underneath.
    useBackButton(leaveApp);

    return (
        <GatePage icon="lock-outline" title="Stowgate is locked" subtitle="Unlock it the way you unlock this phone">
            <Button label="Unlock" icon="lock-open-outline" onPress={unlock.run} busy={unlock.busy} />
            <Button label="Sign out" kind="quiet" onPress={signOut.run} busy={signOut.busy} />
        </GatePage>
    );
}
