import { countOf, formatDate, formatSize, type UnfinishedUpload } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { fileKind } from '../../../components/fileKind';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_PRESS = 50;

interface UploadsElsewhereProps {
    uploads: UnfinishedUpload[];
    disabled: boolean;
    onCancel: (uploads: UnfinishedUpload[]) => void;
}

export function UploadsElsewhere({ uploads, disabled, onCancel }: UploadsElsewhereProps): ReactElement {
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    return (
        <Section title="Unfinished elsewhere" flush>
            {uploads.slice(0, shown).map((upload) => (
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
                    {uploads.length > shown && (
                        <Button
                            label="Show more"
                            kind="quiet"
                            compact
                            onPress={() => setShown(shown + SHOWN_PER_PRESS)}
                        />
                    )}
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
