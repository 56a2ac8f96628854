import { formatDateTime, formatSize, reachedBytes, receiptAt, type LinkDownload } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { receiptLabel } from '../domain/linkWording';

const TILES = {
    delivered: { icon: 'check-circle-outline', tone: 'success' },
    running: { icon: 'progress-download', tone: 'brand' },
    stopped: { icon: 'progress-alert', tone: 'warning' },
} as const;

interface DownloadRowProps {
    download: LinkDownload;
    sizeBytes: number;
    now: Date;
}

export function DownloadRow({ download, sizeBytes, now }: DownloadRowProps): ReactElement {
    const receipt = receiptAt(download, sizeBytes, now);
    const whole = formatSize(sizeBytes);
    const amount = download.deliveredAt ? whole : `${formatSize(reachedBytes(download))} of ${whole}`;
    return (
        <ListRow
            {...TILES[receipt.outcome]}
            title={receiptLabel(receipt)}
            detail={`${formatDateTime(download.at)} · ${amount}`}
        />
    );
}
