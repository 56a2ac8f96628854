import { versionsQuery } from '@stowgate/client';
import { allows, formatDateTime, formatSize, type FileVersion, type Right, type StoredFile } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useLiveQuery } from '../../../app/state/liveData';
import { useClient, useOnline } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { IconButton } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/Dialog';
import { Awaiting } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTransfers } from '../../transfers/state/transfers';

const numberOf = ({ revision }: FileVersion): number => revision + 1;

interface EarlierVersionsProps {
    file: StoredFile;
    right: Right;
    onRestore: (version: FileVersion) => void;
}

export function EarlierVersions({ file, right, onRestore }: EarlierVersionsProps): ReactElement | null {
    const online = useOnline();
    const transfers = useTransfers();
    const { rows, error, retry } = useLiveQuery(versionsQuery(file));
    if (rows?.length === 0) return null;

    function buttonsFor(version: FileVersion): ReactElement {
        const { id: versionId, sizeBytes } = version;
        return (
            <>
                {allows(right, 'download') && (
                    <IconButton
                        label={`Download version ${numberOf(version)}`}
                        icon="tray-arrow-down"
                        onPress={() => transfers.download([{ fileId: file.id, name: file.name, versionId, sizeBytes }])}
                    />
                )}
                {allows(right, 'upload') && (
                    <IconButton
                        label={`Restore version ${numberOf(version)}`}
                        icon="restore"
                        disabled={!online}
                        onPress={() => onRestore(version)}
                    />
                )}
            </>
        );
    }

    return (
        <Section title="Earlier versions" flush>
            {!rows && <Awaiting error={error} retry={retry} />}
            {rows?.map((version) => (
                <ListRow
                    key={version.id}
                    title={`Version ${numberOf(version)}`}
                    detail={`${formatSize(version.sizeBytes)} · ${formatDateTime(version.updatedAt)} · ${version.uploadedByName}`}
                    actions={buttonsFor(version)}
                />
            ))}
        </Section>
    );
}

interface RestoreVersionDialogProps {
    file: StoredFile;
    version: FileVersion;
    onClose: () => void;
}

export function RestoreVersionDialog({ file, version, onClose }: RestoreVersionDialogProps): ReactElement {
    const client = useClient();
    const toasts = useToasts();

    async function restore(): Promise<void> {
        await client.call('restoreVersion', { fileId: file.id, versionId: version.id });
        toasts.success(`Version ${numberOf(version)} restored`);
    }

    return (
        <ConfirmDialog
            icon="restore"
            title={`Restore version ${numberOf(version)}?`}
            subject={file.name}
            consequence="The present content stays as an earlier version."
            confirmLabel="Restore"
            onConfirm={restore}
            onClose={onClose}
        />
    );
}
