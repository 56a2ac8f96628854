import type { ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { Section } from '../../../components/Section';
import { TransferRow } from '../../transfers/components/TransferRow';
import { useQueueState } from '../../transfers/hooks/useQueueState';
import { useRowActions } from '../../transfers/hooks/useRowActions';

/** The file's last download, as Transfers shows it. */
export function LastDownload({ fileId }: { fileId: string }): ReactElement | null {
    const online = useOnline();
    const actions = useRowActions();
    const last = useQueueState().transfers.findLast(({ job }) => job.kind === 'download' && job.fileId === fileId);
    if (!last || last.state === 'cancelled') return null;
    return (
        <Section flush>
            <TransferRow transfer={last} online={online} actions={actions} />
        </Section>
    );
}
