import { TRASH_DAYS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Loss } from '../hooks/usePlace';

/** Takes the place of a file or folder that has gone, or is no longer the user's to see. */
export function Lost({ loss, kind }: { loss: Loss; kind: 'file' | 'folder' | 'Trash' }): ReactElement {
    const navigation = useAppNavigation();
    const wording = {
        deleted: {
            icon: 'trash-can-outline',
            message: `This ${kind} has been deleted`,
            detail: `Deleted items can be restored from Trash for ${TRASH_DAYS} days.`,
        },
        revoked: {
            icon: 'lock-outline',
            message: `You no longer have access to this ${kind}`,
            detail: 'Ask an administrator if you still need it.',
        },
        unknown: {
            icon: 'lock-outline',
            message: `This ${kind} is not available`,
            detail: 'It has been deleted, or you have no access to it.',
        },
    } as const;
    return (
        <EmptyState {...wording[loss]} tone="danger">
            <Button label="Back to my files" kind="secondary" onPress={() => navigation.popToTop()} />
        </EmptyState>
    );
}
