import type { Feature } from '../../app/feature';
import { AboutPage } from './pages/AboutPage';
import { MyDevicesPage } from './pages/MyDevicesPage';
import { RecentSignInsPage } from './pages/RecentSignInsPage';
import { SettingsPage } from './pages/SettingsPage';

declare global {
    interface ScreenParams {
        Settings: undefined;
        MyDevices: undefined;
        RecentSignIns: undefined;
        About: undefined;
    }
}

export const settingsFeature: Feature = {
    screens: [
        { name: 'Settings', title: 'Settings', path: 'settings', component: SettingsPage },
        { name: 'MyDevices', title: 'My Devices', path: 'settings/devices', component: MyDevicesPage },
        { name: 'RecentSignIns', title: 'Recent Sign-ins', path: 'settings/sign-ins', component: RecentSignInsPage },
        { name: 'About', title: 'About', path: 'settings/about', component: AboutPage },
    ],
};
