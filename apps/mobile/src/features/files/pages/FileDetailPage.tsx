import { formatDateTime, formatSize } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { Awaiting } from '../../../components/EmptyState';
import { Facts } from '../../../components/Facts';
import { fileKindLabel } from '../../../components/fileKind';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Menu } from '../../../components/Sheet';
import { EarlierVersions, RestoreVersionDialog } from '../components/EarlierVersions';
import { EntryDialogs } from '../components/EntryDialogs';
import { LastDownload } from '../components/LastDownload';
import { Lost } from '../components/Lost';
import { PreviewLayout } from '../components/PreviewLayout';
import { useFileDetail } from '../hooks/useFileDetail';

const FRAME = { icon: 'file-outline', overline: 'File Detail', layout: 'list' } as const;

export function FileDetailPage(): ReactElement {
    const detail = useFileDetail();
    const { found, loss, mainActions, otherActions, showMenu, restoring, setRestoring } = detail;

    if (!found) {
        return (
            <Page {...FRAME} title="File">
                {loss ? <Lost loss={loss} kind="file" /> : <Awaiting error={detail.error} retry={detail.retry} />}
            </Page>
        );
    }

    const { file, root } = found;
    const hasMenu = otherActions.length > 0;
    return (
        <Page
            {...FRAME}
            title={file.name}
            actions={hasMenu && <IconButton label="More" icon="dots-vertical" onPress={() => showMenu(true)} />}
        >
            <PreviewLayout file={file} right={root.right}>
                {mainActions.length > 0 && (
                    <Row wrap>
                        {mainActions.map(({ id, ...action }) => (
                            <Button key={id} {...action} kind={id === 'download' ? 'primary' : 'secondary'} grow />
                        ))}
                    </Row>
                )}
                <LastDownload fileId={file.id} />
                <Section title="Details">
                    <Facts
                        facts={{
                            Name: file.name,
                            Kind: fileKindLabel(file.name),
                            Size: formatSize(file.sizeBytes),
                            Modified: formatDateTime(file.updatedAt),
                            Uploader: file.uploadedByName,
                            Folder: detail.path.join(' / '),
                        }}
                    />
                </Section>
                {file.revision > 0 && <EarlierVersions file={file} right={root.right} onRestore={setRestoring} />}
            </PreviewLayout>
            {hasMenu && detail.isMenuShown && (
                <Menu title={file.name} items={otherActions} onClose={() => showMenu(false)} />
            )}
            {restoring && <RestoreVersionDialog file={file} version={restoring} onClose={() => setRestoring(null)} />}
            <EntryDialogs actions={detail.actions} />
        </Page>
    );
}
