import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { SCREENS, TABS } from './destinations';
import type { ParamList } from './hooks';
import { sectionRoute } from './sections';

const pathsOf = (entries: { name: string; path: string }[]): Record<string, string> =>
    Object.fromEntries(entries.map(({ name, path }) => [name, path]));

export const LINKING: LinkingOptions<ParamList> = {
    prefixes: ['stowgate://'],
    config: { initialRouteName: 'Home', screens: { Home: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },

    /** Lays the tab and the lists that an address passes through beneath its screen, so that Back leads up. */
    getStateFromPath(address, config) {
        const state = getStateFromPath(address, config);
        const opened = state?.routes.at(-1);
        const screen = SCREENS.find(({ name }) => name === opened?.name);
        if (!screen) return state;

        const isPassed = ({ path }: { path: string }): boolean =>
            !path.includes(':') && screen.path.startsWith(`${path}/`);
        const tab = TABS.find(isPassed);
        const screens = [...SCREENS.filter(isPassed), screen].map(({ name, consoleEntry }) => {
            const route = { name, params: name === opened?.name ? opened.params : undefined };
            return consoleEntry ? sectionRoute(route) : route;
        });
        const home = { name: 'Home', state: tab && { routes: [{ name: tab.name }] } };
        return { index: screens.length, routes: [home, ...screens] };
    },
};
