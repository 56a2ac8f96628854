import { recentResets, resetNotice, type User } from '@stowgate/shared';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';

interface SettingsPage {
    user: User;
    notices: string[];
    open: (screen: 'ChangePassword' | 'SecondFactor' | 'MyDevices' | 'RecentSignIns' | 'About') => () => void;
}

export function useSettingsPage(): SettingsPage {
    const { user } = useAccount();
    const navigation = useAppNavigation();
    return {
        user,
        notices: recentResets(user, new Date()).map(resetNotice),
        open: (screen) => () => navigation.navigate(screen),
    };
}
