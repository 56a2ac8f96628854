import type { Feature } from '../../app/feature';
import { ChangePasswordPage } from './pages/ChangePasswordPage';

declare global {
    interface ScreenParams {
        ChangePassword: undefined;
    }
}

export const authFeature: Feature = {
    screens: [
        { name: 'ChangePassword', title: 'Change Password', path: 'settings/password', component: ChangePasswordPage },
    ],
};
