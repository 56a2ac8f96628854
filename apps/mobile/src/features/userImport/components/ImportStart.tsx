import { countOf, DEFAULT_QUOTA_BYTES, formatSize, IMPORT_HEADERS, MAX_IMPORT_ROWS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { useOnline } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import type { ImportControls } from '../hooks/useUserImport';
import { saveTemplate } from '../services/importFiles';

const COLUMN_NOTES = {
    [IMPORT_HEADERS.loginId]: 'Required. A known ID updates that user',
    [IMPORT_HEADERS.name]: 'Required for a new user',
    [IMPORT_HEADERS.email]: 'Required for a new user',
    [IMPORT_HEADERS.password]: 'Generated if empty, and shown once',
    [IMPORT_HEADERS.quotaBytes]: `${formatSize(DEFAULT_QUOTA_BYTES)} if empty`,
    [IMPORT_HEADERS.groupId]: 'The name of an existing group',
    [IMPORT_HEADERS.role]: 'User, admin or guest. User if empty',
    [IMPORT_HEADERS.accessEndsAt]: "A guest's last day",
};

export function ImportStart({ choose, failure }: ImportControls): ReactElement {
    const template = useAction(saveTemplate);
    return (
        <>
            <Words color="secondary">
                Add or update up to {countOf(MAX_IMPORT_ROWS, 'user')} from a CSV file. You will see what each row does
                before anything changes.
            </Words>
            <Notice tone="danger" message={failure} />
            <Row wrap>
                <Button
                    label="Choose file"
                    icon="file-delimited-outline"
                    grow
                    busy={choose.busy}
                    disabled={!useOnline()}
                    onPress={choose.run}
                />
                <Button label="Get template" icon="download" kind="secondary" grow onPress={template.run} />
            </Row>
            <Section title="Columns">
                <Facts facts={COLUMN_NOTES} />
            </Section>
        </>
    );
}
