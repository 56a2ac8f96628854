import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { LinkRow } from '../components/LinkRow';
import { RevokeLinkDialog } from '../components/RevokeLinkDialog';
import { useLinksPage } from '../hooks/useLinksPage';

export function LinksPage(): ReactElement {
    const { companyName, obstacle, links, revoking, setRevoking, openLink, openMyBox } = useLinksPage();
    return (
        <Page icon="link-variant" overline={companyName} title="Links" layout="list">
            <DataList
                source={links}
                renderRow={(link) => <LinkRow link={link} onOpen={openLink} onRevoke={setRevoking} />}
                empty={
                    <EmptyState
                        icon="link-variant"
                        message="You haven't shared any links"
                        detail={obstacle ?? 'A link lets someone without an account download one of your files.'}
                    >
                        {!obstacle && <Button label="Open My Box" kind="secondary" onPress={openMyBox} />}
                    </EmptyState>
                }
            />
            {revoking && <RevokeLinkDialog link={revoking} onClose={() => setRevoking(null)} />}
        </Page>
    );
}
