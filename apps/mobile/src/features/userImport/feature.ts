import { forAdmins, type Feature } from '../../app/feature';
import { ImportUsersPage } from './pages/ImportUsersPage';

declare global {
    interface ScreenParams {
        ImportUsers: undefined;
    }
}

export const userImportFeature: Feature = {
    screens: [
        {
            name: 'ImportUsers',
            title: 'Import users',
            path: 'console/import',
            component: ImportUsersPage,
            allowed: forAdmins,
        },
    ],
};
