import type { ShareLink } from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { usePagedQuery, type PagedRows } from '../../../app/state/liveData';
import { useFreshLinks } from './useFreshLinks';

interface LinksPageModel {
    companyName: string;
    links: PagedRows<ShareLink>;
    /** The link whose revoking waits to be confirmed. */
    revoking: ShareLink | null;
    setRevoking: (link: ShareLink | null) => void;
    openLink: (link: ShareLink) => void;
    openMyBox: () => void;
}

export function useLinksPage(): LinksPageModel {
    const { user, company } = useAccount();
    const navigation = useAppNavigation();
    const [revoking, setRevoking] = useState<ShareLink | null>(null);
    const links = usePagedQuery({
        collection: 'shareLinks',
        where: [['createdBy', '==', user.id]],
        orderBy: ['createdAt', 'desc'],
    });
    useFreshLinks(links.rows);
    return {
        companyName: company.name,
        links,
        revoking,
        setRevoking,
        openLink: ({ id }) => navigation.navigate('LinkDetail', { linkId: id }),
        openMyBox: () => navigation.navigate('Home', { screen: 'MyBox' }),
    };
}
