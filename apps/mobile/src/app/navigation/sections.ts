import type { NavigationState } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

const KEY_PREFIX = 'section-';

interface Visit {
    name: string;
    params?: object;
}

/** A Console section that was opened for itself, by the side bar or an address, and not from another screen. */
export function sectionRoute({ name, params }: Visit): Visit & { key: string } {
    return { key: KEY_PREFIX + randomUUID(), name, params };
}

export function isSectionRoute({ key }: { key: string }): boolean {
    return key.startsWith(KEY_PREFIX);
}

/** Earlier sections stay beneath, for the browser's Back. They do so as new routes, so that an unsaved form asks first. */
export function withSection(state: NavigationState, name: string): NavigationState {
    const earlier = state.routes.filter(isSectionRoute);
    if (earlier.at(-1)?.name === name) earlier.pop();
    const routes = [...state.routes.slice(0, 1), ...[...earlier, { name }].map(sectionRoute)];
    return { ...state, routes, index: routes.length - 1 };
}
