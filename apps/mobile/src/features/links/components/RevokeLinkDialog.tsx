import type { ShareLink } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useClient } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { ConfirmDialog } from '../../../components/Dialog';

export function RevokeLinkDialog({ link, onClose }: { link: ShareLink; onClose: () => void }): ReactElement {
    const client = useClient();
    const toasts = useToasts();
    async function revoke(): Promise<void> {
        await client.call('revokeLink', { linkId: link.id });
        toasts.success('Link revoked');
    }
    return (
        <ConfirmDialog
            icon="link-variant-off"
            title="Revoke this link?"
            subject={link.fileName}
            consequence="It stops working at once, and so do downloads that are under way. This cannot be undone."
            danger
            confirmLabel="Revoke"
            onConfirm={revoke}
            onClose={onClose}
        />
    );
}
