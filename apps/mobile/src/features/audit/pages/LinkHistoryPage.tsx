import { formatDateTime, formatSize, isRevocable, type ShareLink } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import type { Column } from '../../../components/tableLayout';
import { LinkStatePill } from '../../links/components/LinkStatePill';
import { RevokeButton } from '../../links/components/RevokeButton';
import { RevokeLinkDialog } from '../../links/components/RevokeLinkDialog';
import { downloadsUsed, linkSummary } from '../../links/domain/linkWording';
import { useFreshLinks } from '../../links/hooks/useFreshLinks';
import { useLinkClock } from '../../links/hooks/useLinkClock';
import { HistoryPage } from '../components/HistoryPage';
import { useHistory } from '../hooks/useHistory';

const COLUMNS: Column<ShareLink>[] = [
    { title: 'File', flex: 3.4, cell: (link) => link.fileName },
    { title: 'User', flex: 2, cell: (link) => link.createdByName },
    { title: 'Size', flex: 1.1, cell: (link) => formatSize(link.sizeBytes) },
    { title: 'Expiry', flex: 2, cell: (link) => formatDateTime(link.expiresAt) },
    { title: 'Downloads', flex: 2.1, cell: downloadsUsed },
    { title: 'State', flex: 1.5, cell: (link) => <LinkStatePill link={link} /> },
];

export function LinkHistoryPage(): ReactElement {
    const history = useHistory('shareLinks');
    const navigation = useAppNavigation();
    const now = useLinkClock();
    const [revoking, setRevoking] = useState<ShareLink | null>(null);
    useFreshLinks(history.source.rows);
    return (
        <HistoryPage
            history={history}
            icon="link-variant"
            columns={COLUMNS}
            onOpen={({ id }) => navigation.navigate('LinkDetail', { linkId: id })}
            actionsPt={112}
            actions={(link) =>
                isRevocable(link, now) && <RevokeButton link={link} compact onPress={() => setRevoking(link)} />
            }
            row={(link) => ({
                title: link.fileName,
                badge: <LinkStatePill link={link} />,
                detail: `${formatSize(link.sizeBytes)} · ${link.createdByName}\n${linkSummary(link, now)}`,
            })}
        >
            {revoking && <RevokeLinkDialog link={revoking} onClose={() => setRevoking(null)} />}
        </HistoryPage>
    );
}
