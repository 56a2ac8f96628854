import { formatSize } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Awaiting } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { FileHeading } from '../components/FileHeading';
import { LinkForm } from '../components/LinkForm';
import { LinkResult } from '../components/LinkResult';
import { useCreateLinkPage } from '../hooks/useCreateLinkPage';

export function CreateLinkPage(): ReactElement {
    const { file, error, retry, online, form, result } = useCreateLinkPage();
    return (
        // The result starts at its own top, with the focus that the form has dropped.
        <Page key={result?.url} icon="link-variant-plus" overline="Send a file" title="Create Link">
            {file && (
                <Section>
                    <FileHeading name={file.name}>
                        <Words size="label" color="secondary">
                            {formatSize(file.sizeBytes)}
                        </Words>
                    </FileHeading>
                </Section>
            )}
            {result && <LinkResult {...result} />}
            {!result && (file ? <LinkForm form={form} online={online} /> : <Awaiting error={error} retry={retry} />)}
        </Page>
    );
}
