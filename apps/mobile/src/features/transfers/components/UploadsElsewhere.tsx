import { countOf, formatDate, formatSize, type UnfinishedUpload } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { fileKind } from '../../../components/fileKind';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';

const SHOWN_AT_FIRST = 2;

interface UploadsElsewhereProps {
    uploads: UnfinishedUpload[];
    disabled: boolean;
    onCancel: (uploads: UnfinishedUpload[]) => void;
}

export function UploadsElsewhere({ uploads, disabled, onCancel }: UploadsElsewhereProps): ReactElement {
    const [showsAll, setShowsAll] = useState(false);
    return (
        <Section title="Unfinished elsewhere" flush>
            {(showsAll ? uploads : uploads.slice(0, SHOWN_AT_FIRST)).map((upload) => (
                <ListRow
                    key={upload.uploadId}
                    {...fileKind(upload.name)}
                    title={upload.name}
                    detail={[
                        upload.deviceName ?? 'Another device',
                        `${formatSize(upload.sizeBytes)} reserved`,
                        formatDate(upload.touchedAt),
                    ].join(' · ')}
                    actions={
                        <IconButton
                            label={`Cancel ${upload.name}`}
                            icon="close"
                            disabled={disabled}
                            onPress={() => onCancel([upload])}
                        />
                    }
                />
            ))}
            {uploads.length > SHOWN_AT_FIRST && (
                <Row wrap>
                    <Button
                        label={showsAll ? 'Show fewer' : 'Show all'}
                        kind="quiet"
                        compact
                        onPress={() => setShowsAll(!showsAll)}
                    />
                    <Button
                        label={`Cancel ${countOf(uploads.length, 'upload')}`}
                        kind="quiet"
                        compact
                        disabled={disabled}
                        onPress={() => onCancel(uploads)}
                    />
                </Row>
            )}
        </Section>
    );
}
