import type { Feature } from '../../app/feature';
import { TransfersButton } from './components/TransfersButton';
import { TransfersPage } from './pages/TransfersPage';
import { wipeTransfers } from './services/wipeTransfers';
import { TransfersProvider } from './state/TransfersProvider';

declare global {
    interface ScreenParams {
        Transfers: undefined;
    }
}

export const transfersFeature: Feature = {
    screens: [{ name: 'Transfers', title: 'Transfers', path: 'transfers', component: TransfersPage }],
    Provider: TransfersProvider,
    Overlay: TransfersButton,
    wipe: wipeTransfers,
};
