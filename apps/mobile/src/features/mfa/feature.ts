import type { Feature } from '../../app/feature';
import { SecondFactorPage } from './pages/SecondFactorPage';

declare global {
    interface ScreenParams {
        SecondFactor: undefined;
    }
}

export const mfaFeature: Feature = {
    screens: [
        { name: 'SecondFactor', title: 'Second Factor', path: 'settings/second-factor', component: SecondFactorPage },
    ],
};
