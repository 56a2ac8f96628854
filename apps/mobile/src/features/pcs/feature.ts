import { forStaff, type Feature } from '../../app/feature';
import { PcFolderPage } from './pages/PcFolderPage';
import { PcsPage } from './pages/PcsPage';

declare global {
    interface ScreenParams {
        /** Without a folder, the PC's drives. */
        PcFolder: { deviceId: string; folder?: string };
    }
}

export const pcsFeature: Feature = {
    tabs: [{ name: 'PCs', title: 'PCs', icon: 'monitor', path: 'pcs', component: PcsPage, allowed: forStaff }],
    screens: [
        { name: 'PcFolder', title: 'Remote PC', path: 'pcs/:deviceId', component: PcFolderPage, allowed: forStaff },
    ],
};
