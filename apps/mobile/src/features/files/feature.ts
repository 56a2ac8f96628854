import { forStaff, type Feature } from '../../app/feature';
import { MyBoxPage } from './pages/MyBoxPage';

export const filesFeature: Feature = {
    tabs: [
        { name: 'MyBox', title: 'My Box', icon: 'archive-outline', path: '', component: MyBoxPage, allowed: forStaff },
        { name: 'Shared', title: 'Shared', icon: 'folder-account-outline', path: 'shared', component: MyBoxPage },
    ],
};
