import { formatDateTime, formatSize, isRevocable, Refusal, type LinkDownload, type ShareLink } from '@stowgate/shared';
import { useState } from 'react';

import { useParams } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { useLiveDocument, usePagedQuery, type PagedRows } from '../../../app/state/liveData';
import { downloadsUsed, expiryVerb, holdReason } from '../domain/linkWording';
import { useFreshLinks } from './useFreshLinks';
import { useLinkClock } from './useLinkClock';

type LinkDetailPageModel =
    | { link: null; error: Refusal | null; retry: () => void }
    | {
          link: ShareLink;
          now: Date;
          facts: Record<string, string | null>;
          hold: string | null;
          downloads: PagedRows<LinkDownload>;
          revocable: boolean;
          revoking: boolean;
          setRevoking: (revoking: boolean) => void;
      };

export function useLinkDetailPage(): LinkDetailPageModel {
    const { linkId } = useParams<'LinkDetail'>();
    const { user } = useAccount();
    const now = useLinkClock();
    const [revoking, setRevoking] = useState(false);
    const { document: link, error, retry } = useLiveDocument('shareLinks', linkId);
    // The rules admit the creator by `createdBy` and an admin by `companyId`, so the query names both.
    const downloads = usePagedQuery(
        link
            ? {
                  collection: 'linkDownloads',
                  where: [
                      ['linkId', '==', link.id],
                      ['companyId', '==', link.companyId],
                      ['createdBy', '==', link.createdBy],
                  ],
                  orderBy: ['serial', 'desc'],
              }
            : null,
    );
    useFreshLinks(link ? [link] : null);
    if (!link) return { link: null, error: link === null ? new Refusal('not_found') : error, retry };

    return {
        link,
        now,
        facts: {
            Size: formatSize(link.sizeBytes),
            'Created by': link.createdBy === user.id ? null : link.createdByName,
            Created: formatDateTime(link.createdAt),
            [expiryVerb(link, now)]: formatDateTime(link.expiresAt),
            Used: downloadsUsed(link),
            Password: link.hasPassword ? 'Required' : 'None',
        },
        hold: holdReason(link, now),
        downloads,
        revocable: isRevocable(link, now),
        revoking,
        setRevoking,
    };
}
