import { forStaff, type Feature } from '../../app/feature';
import { FileDetailPage } from './pages/FileDetailPage';
import { FolderPage, MyBoxPage } from './pages/FolderPage';
import { SearchPage } from './pages/SearchPage';
import { SharedPage } from './pages/SharedPage';
import { TrashPage } from './pages/TrashPage';
import { previewCopies } from './services/previewCopies';
import { BrowsingProvider } from './state/browsing';

declare global {
    interface ScreenParams {
        /** With `rootId`, the list need not wait for the folder's own document. */
        Folder: { folderId: string; rootId?: string };
        FileDetail: { fileId: string };
        Search: { query?: string } | undefined;
        Trash: { rootId: string };
    }
}

export const filesFeature: Feature = {
    tabs: [
        { name: 'MyBox', title: 'My Box', icon: 'archive-outline', path: '', component: MyBoxPage, allowed: forStaff },
        { name: 'Shared', title: 'Shared', icon: 'folder-account-outline', path: 'shared', component: SharedPage },
    ],
    screens: [
        { name: 'Folder', title: 'Folder', path: 'folders/:folderId', component: FolderPage },
        { name: 'FileDetail', title: 'File Detail', path: 'files/:fileId', component: FileDetailPage },
        { name: 'Search', title: 'Search', path: 'search', component: SearchPage },
        { name: 'Trash', title: 'Trash', path: 'trash/:rootId', component: TrashPage },
    ],
    Provider: BrowsingProvider,
    wipe: async () => previewCopies.removeAll(),
};
