import { versionsQuery } from '@stowgate/client';
import { allows, formatDateTime, formatSize, type FileVersion, type Right, type StoredFile } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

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

export function EarlierVersions({ file, right }: { file: StoredFile; right: Right }): ReactElement | null {
    const client = useClient();
    const online = useOnline();
    const toasts = useToasts();
    const transfers = useTransfers();
    const { rows, error, retry } = useLiveQuery(versionsQuery(file));
    const [restoring, setRestoring] = useState<FileVersion | null>(null);
    if (rows?.length === 0) return null;

    async function restore(version: FileVersion): Promise<void> {
        await client.call('restoreVersion', { fileId: file.id, versionId: version.id });
        toasts.success(`Version ${numberOf(version)} restored`);
    }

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
                        onPress={() => setRestoring(version)}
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
            {restoring && (
                <ConfirmDialog
                    icon="restore"
                    title={`Restore version ${numberOf(restoring)}?`}
                    subject={file.name}
                    consequence="The present content stays as an earlier version."
                    confirmLabel="Restore"
                    onConfirm={() => restore(restoring)}
                    onClose={() => setRestoring(null)}
                />
            )}
        </Section>
    );
}
