import { forAdmins, type Feature, type ScreenEntry } from '../../app/feature';
import { DeviceRequestsPage } from './pages/DeviceRequestsPage';
import { GroupsPage } from './pages/GroupsPage';
import {
    EditGroupPage,
    EditSharedFolderPage,
    EditSitePage,
    EditUserPage,
    NewGroupPage,
    NewSharedFolderPage,
    NewSitePage,
    NewUserPage,
    UserDetailPage,
} from './pages/itemPages';
import { SecurityPage } from './pages/SecurityPage';
import { SharedFoldersPage } from './pages/SharedFoldersPage';
import { UsersPage } from './pages/UsersPage';

declare global {
    interface ScreenParams {
        Users: { groupId?: string } | undefined;
        NewUser: undefined;
        UserDetail: { userId: string };
        EditUser: { userId: string };
        Groups: undefined;
        NewGroup: undefined;
        EditGroup: { groupId: string };
        SharedFolders: undefined;
        NewSharedFolder: undefined;
        EditSharedFolder: { folderId: string };
        SecurityPolicy: undefined;
        DeviceRequests: undefined;
        NewSite: undefined;
        EditSite: { siteId: string };
    }
}

const SCREENS: ScreenEntry[] = [
    {
        name: 'Users',
        title: 'Users',
        path: 'users',
        component: UsersPage,
        consoleEntry: { icon: 'account-multiple-outline', detail: 'Accounts, guests, devices and Emergency Lock' },
    },
    { name: 'NewUser', title: 'New user', path: 'users/new', component: NewUserPage },
    { name: 'UserDetail', title: 'User', path: 'users/:userId', component: UserDetailPage },
    { name: 'EditUser', title: 'Edit user', path: 'users/:userId/edit', component: EditUserPage },
    {
        name: 'Groups',
        title: 'Groups',
        path: 'groups',
        component: GroupsPage,
        consoleEntry: { icon: 'account-group-outline', detail: 'Who may create links and folders' },
    },
    { name: 'NewGroup', title: 'New group', path: 'groups/new', component: NewGroupPage },
    { name: 'EditGroup', title: 'Group', path: 'groups/:groupId', component: EditGroupPage },
    {
        name: 'SharedFolders',
        title: 'Shared Folders',
        path: 'shared-folders',
        component: SharedFoldersPage,
        consoleEntry: { icon: 'folder-account-outline', detail: 'Members and their rights' },
    },
    { name: 'NewSharedFolder', title: 'New shared folder', path: 'shared-folders/new', component: NewSharedFolderPage },
    {
        name: 'EditSharedFolder',
        title: 'Shared folder',
        path: 'shared-folders/:folderId',
        component: EditSharedFolderPage,
    },
    {
        name: 'SecurityPolicy',
        title: 'Security',
        path: 'security',
        component: SecurityPage,
        consoleEntry: { icon: 'shield-lock-outline', detail: 'Passwords, device approval and networks' },
    },
    { name: 'DeviceRequests', title: 'Pending devices', path: 'security/devices', component: DeviceRequestsPage },
    { name: 'NewSite', title: 'New site', path: 'security/sites/new', component: NewSitePage },
    { name: 'EditSite', title: 'Site', path: 'security/sites/:siteId', component: EditSitePage },
];

export const consoleFeature: Feature = {
    screens: SCREENS.map((screen) => ({ ...screen, path: `console/${screen.path}`, allowed: forAdmins })),
};
