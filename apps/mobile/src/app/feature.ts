import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType, PropsWithChildren } from 'react';

import type { IconName } from '../components/Icon';
import type { AppServices } from '../services/appServices';
import type { Account } from './state/account';

export type TabName = 'MyBox' | 'Shared' | 'Links' | 'PCs' | 'Console';

declare global {
    /** Each feature adds its screens here, so that any feature can open them without importing it. */
    interface ScreenParams {
        Home: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    }
}

export type ScreenName = keyof ScreenParams;

interface Destination<Name> {
    name: Name;
    title: string;
    /** The address in a browser, such as `folders/:folderId`. Parameters are text, so that they survive a reload. */
    path: string;
    component: ComponentType;
    /** Where this is false the route does not exist. */
    allowed?: (account: Account) => boolean;
}

export interface TabEntry extends Destination<TabName> {
    icon: IconName;
}

export interface ScreenEntry extends Destination<ScreenName> {
    /** Lists the screen on the Console tab and in the side bar. */
    consoleEntry?: { icon: IconName; detail: string };
}

/** What a feature adds to the signed-in app. */
export interface Feature {
    tabs?: TabEntry[];
    screens?: ScreenEntry[];
    /** Wraps every screen, and lives as long as the session. */
    Provider?: ComponentType<PropsWithChildren>;
    /** Floats above every screen. `screenName` is the one on top, `Home` for any tab. */
    Overlay?: ComponentType<{ screenName: ScreenName }>;
    /** Removes what the feature keeps on the device for its user. Runs whenever nobody is signed in. */
    wipe?: (services: AppServices) => Promise<void>;
}

export const forAdmins = ({ user }: Account): boolean => user.role === 'admin';
export const forStaff = ({ user }: Account): boolean => user.role !== 'guest';
