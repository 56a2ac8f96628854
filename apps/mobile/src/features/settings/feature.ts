import type { Feature } from '../../app/feature';
import { SettingsPage } from './pages/SettingsPage';

declare global {
    interface ScreenParams {
        Settings: undefined;
    }
}

export const settingsFeature: Feature = {
    screens: [{ name: 'Settings', title: 'Settings', path: 'settings', component: SettingsPage }],
};
