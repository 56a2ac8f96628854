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
        <Page icon="link-variant-plus" overline="Send a file" title="Create Link">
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
