import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DataList } from '../../../components/DataList';
import { Awaiting, EmptyState } from '../../../components/EmptyState';
import { Facts } from '../../../components/Facts';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Section } from '../../../components/Section';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';
import { DownloadRow } from '../components/DownloadRow';
import { FileHeading } from '../components/FileHeading';
import { LinkStatePill } from '../components/LinkStatePill';
import { RevokeButton } from '../components/RevokeButton';
import { RevokeLinkDialog } from '../components/RevokeLinkDialog';
import { useLinkDetailPage } from '../hooks/useLinkDetailPage';

const HEADER = { icon: 'link-variant', overline: 'Links', title: 'Link Detail' } as const;

export function LinkDetailPage(): ReactElement {
    const page = useLinkDetailPage();
    if (!page.link) {
        return (
            <Page {...HEADER}>
                <Awaiting error={page.error} retry={page.retry} />
            </Page>
        );
    }

    const { link, now, facts, hold, downloads, revocable, revoking, setRevoking } = page;
    const summary = (
        <View style={styles.summary}>
            <Notice tone="warning" message={hold} />
            <Section>
                <FileHeading name={link.fileName}>
                    <LinkStatePill link={link} />
                </FileHeading>
                <Facts facts={facts} />
            </Section>
            <Words role="heading" aria-level={2} size="overline" color="secondary" style={styles.listTitle}>
                Downloads
            </Words>
        </View>
    );
    return (
        <Page
            {...HEADER}
            layout="list"
            narrow
            actions={revocable && <RevokeButton link={link} onPress={() => setRevoking(true)} />}
        >
            <DataList
                source={downloads}
                header={summary}
                renderRow={(download) => <DownloadRow download={download} sizeBytes={link.sizeBytes} now={now} />}
                empty={<EmptyState icon="tray-arrow-down" tone="neutral" message="Nobody has downloaded it" />}
            />
            {revoking && <RevokeLinkDialog link={link} onClose={() => setRevoking(false)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.md },
    listTitle: { paddingHorizontal: space.xs },
});
