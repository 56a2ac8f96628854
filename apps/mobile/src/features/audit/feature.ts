import { HISTORY_TITLES, type HistoryFilter, type Period } from '@stowgate/shared';

import { forAdmins, type Feature, type ScreenEntry } from '../../app/feature';
import { ActiveUsersPage } from './pages/ActiveUsersPage';
import { ActivityPage } from './pages/ActivityPage';
import { DashboardPage } from './pages/DashboardPage';
import { FolderAccessPage } from './pages/FolderAccessPage';
import { LinkHistoryPage } from './pages/LinkHistoryPage';
import { LoginHistoryPage } from './pages/LoginHistoryPage';
import { TransferHistoryPage } from './pages/TransferHistoryPage';
import { UserAccessPage } from './pages/UserAccessPage';

declare global {
    interface ScreenParams {
        Dashboard: { period?: Period } | undefined;
        ActiveUsers: { period: Period };
        LoginHistory: HistoryFilter | undefined;
        TransferHistory: HistoryFilter | undefined;
        LinkHistory: HistoryFilter | undefined;
        Activity: HistoryFilter | undefined;
        UserAccess: { userId: string };
        FolderAccess: { folderId: string };
    }
}

const screens: ScreenEntry[] = [
    {
        name: 'Dashboard',
        title: 'Dashboard',
        path: 'console/dashboard',
        component: DashboardPage,
        consoleEntry: { icon: 'view-dashboard-outline', detail: 'Active users, devices, networks and failed logins' },
    },
    {
        name: 'LoginHistory',
        title: HISTORY_TITLES.loginEvents,
        path: 'console/logins',
        component: LoginHistoryPage,
        consoleEntry: { icon: 'login', detail: 'Who signed in, when, where and on what' },
    },
    {
        name: 'TransferHistory',
        title: HISTORY_TITLES.transferEvents,
        path: 'console/transfers',
        component: TransferHistoryPage,
        consoleEntry: { icon: 'swap-vertical', detail: 'Every upload and download' },
    },
    {
        name: 'LinkHistory',
        title: HISTORY_TITLES.shareLinks,
        path: 'console/links',
        component: LinkHistoryPage,
        consoleEntry: { icon: 'link-variant', detail: "Everyone's links, with Revoke" },
    },
    {
        name: 'Activity',
        title: HISTORY_TITLES.auditEvents,
        path: 'console/activity',
        component: ActivityPage,
        consoleEntry: { icon: 'clipboard-text-clock-outline', detail: 'What was changed, and by whom' },
    },
    { name: 'ActiveUsers', title: 'Active users', path: 'console/dashboard/users', component: ActiveUsersPage },
    { name: 'UserAccess', title: 'Folder access', path: 'console/access/user/:userId', component: UserAccessPage },
    {
        name: 'FolderAccess',
        title: 'Who has access',
        path: 'console/access/folder/:folderId',
        component: FolderAccessPage,
    },
];

export const auditFeature: Feature = { screens: screens.map((screen) => ({ ...screen, allowed: forAdmins })) };
