import { REMOTE_ACCESS_OFF } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { DataList } from '../../../components/DataList';
import { ConfirmDialog } from '../../../components/Dialog';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { PcRow } from '../components/PcRow';
import { usePcsPage } from '../hooks/usePcsPage';

export function PcsPage(): ReactElement {
    const { pcs, remoteAccess, connected, open, removing, askToRemove, remove } = usePcsPage();
    return (
        <Page icon="monitor" overline="Remote access" title="PCs" layout="list">
            {!remoteAccess && <Notice tone="warning" message={REMOTE_ACCESS_OFF} />}
            <DataList
                source={pcs}
                renderRow={(pc) => (
                    <PcRow
                        pc={pc}
                        onOpen={remoteAccess ? () => open(pc) : undefined}
                        removable={connected}
                        onRemove={() => askToRemove(pc)}
                    />
                )}
                empty={
                    <EmptyState
                        icon="monitor-arrow-down"
                        message="Install the desktop agent and sign in to add a PC"
                        detail="On the PC, run “stowgate login” and then “stowgate serve”. Only you can open its files."
                    />
                }
            />
            {removing && (
                <ConfirmDialog
                    danger
                    icon="monitor-off"
                    title="Remove this PC?"
                    subject={removing.name}
                    consequence="Its agent is signed out, so remote access and backups from it stop. No file is deleted."
                    confirmLabel="Remove"
                    onConfirm={() => remove(removing)}
                    onClose={() => askToRemove(null)}
                />
            )}
        </Page>
    );
}
