import { forAdmins, type ScreenEntry, type TabEntry } from '../feature';
import { FEATURES } from '../features';
import { useAccount } from '../state/account';
import { ConsoleMenu } from './ConsoleMenu';

export const TABS: TabEntry[] = [
    ...FEATURES.flatMap((feature) => feature.tabs ?? []),
    {
        name: 'Console',
        title: 'Console',
        icon: 'shield-crown-outline',
        path: 'console',
        component: ConsoleMenu,
        allowed: forAdmins,
    },
];

export const SCREENS: ScreenEntry[] = FEATURES.flatMap((feature) => feature.screens ?? []);

export function useAllowed<Entry extends TabEntry | ScreenEntry>(entries: Entry[]): Entry[] {
    const account = useAccount();
    return entries.filter((entry) => entry.allowed?.(account) ?? true);
}
