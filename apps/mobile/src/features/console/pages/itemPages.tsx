import type { ReactElement } from 'react';

import { useParams } from '../../../app/navigation/hooks';
import { GroupForm } from '../components/GroupForm';
import { Loaded } from '../components/Loaded';
import { SharedFolderForm } from '../components/SharedFolderForm';
import { SiteForm } from '../components/SiteForm';
import { UserDetail } from '../components/UserDetail';
import { UserForm } from '../components/UserForm';
import { itemOf, useGroups, useSharedFolders, useSites } from '../hooks/companyLists';
import { useUser } from '../hooks/userLists';

export function UserDetailPage(): ReactElement {
    const source = useUser(useParams<'UserDetail'>().userId);
    return <Loaded title="User" source={source} render={(user) => <UserDetail user={user} />} />;
}

export function EditUserPage(): ReactElement {
    const source = useUser(useParams<'EditUser'>().userId);
    return <Loaded title="User" source={source} render={(user) => <UserForm user={user} />} />;
}

// These are taken from their lists, which are already live and cached, so they open at once and offline too.

export function EditGroupPage(): ReactElement {
    const source = itemOf(useGroups(), useParams<'EditGroup'>().groupId);
    return <Loaded title="Group" source={source} render={(group) => <GroupForm group={group} />} />;
}

export function EditSharedFolderPage(): ReactElement {
    const source = itemOf(useSharedFolders(), useParams<'EditSharedFolder'>().folderId);
    return <Loaded title="Shared folder" source={source} render={(folder) => <SharedFolderForm folder={folder} />} />;
}

export function EditSitePage(): ReactElement {
    const source = itemOf(useSites(), useParams<'EditSite'>().siteId);
    return <Loaded title="Site" source={source} render={(site) => <SiteForm site={site} />} />;
}

export const NewUserPage = (): ReactElement => <UserForm user={null} />;
export const NewGroupPage = (): ReactElement => <GroupForm group={null} />;
export const NewSharedFolderPage = (): ReactElement => <SharedFolderForm folder={null} />;
export const NewSitePage = (): ReactElement => <SiteForm site={null} />;
