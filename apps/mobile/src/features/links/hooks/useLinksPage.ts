import { mayCreateLink, type ShareLink } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { usePagedQuery, type PagedRows } from '../../../app/state/liveData';
import { useFreshLinks } from './useFreshLinks';

interface LinksPageModel {
    companyName: string;
    /** Why the user cannot create links, if so. */
    obstacle: string | null;
    links: PagedRows<ShareLink>;
    /** The link whose revoking waits to be confirmed. */
    revoking: ShareLink | null;
    setRevoking: (link: ShareLink | null) => void;
    openLink: (link: ShareLink) => void;
    openMyBox: () => void;
}

export function useLinksPage(): LinksPageModel {
    const { user, company, group } = useAccount();
    const navigation = useAppNavigation();
    const [revoking, setRevoking] = useState<ShareLink | null>(null);
    const links = usePagedQuery({
        collection: 'shareLinks',
        where: [['createdBy', '==', user.id]],
        orderBy: ['createdAt', 'desc'],
    });
    useFreshLinks(links.rows);
    const remedy = user.role === 'admin' ? 'Make one in the Console, and join it.' : 'Ask an administrator.';
    return {
        companyName: company.name,
        obstacle: mayCreateLink(group, 'download')
            ? null
            : `To create one, you need a group with link creation on. ${remedy}`,
        links,
        revoking,
        setRevoking,
        openLink: ({ id }) => navigation.navigate('LinkDetail', { linkId: id }),
        openMyBox: () => navigation.navigate('Home', { screen: 'MyBox' }),
    };
}
