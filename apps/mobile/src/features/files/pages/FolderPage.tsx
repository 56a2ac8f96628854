import type { ListingOrder } from '@stowgate/client';
import type { ReactElement } from 'react';

import { useParams } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { useIsWide } from '../../../styles/useIsWide';
import { DropZone } from '../components/DropZone';
import { EntryDialogs } from '../components/EntryDialogs';
import { EntryList } from '../components/EntryList';
import { FolderSheets } from '../components/FolderSheets';
import { AddButtons, FolderToolbar } from '../components/FolderToolbar';
import { Lost } from '../components/Lost';
import { SearchButton } from '../components/SearchButton';
import { useFolderBrowser } from '../hooks/useFolderBrowser';

export function MyBoxPage(): ReactElement {
    const { myBoxId } = useAccount().user;
    return <Browser folderId={myBoxId} rootId={myBoxId} />;
}

export function FolderPage(): ReactElement {
    const { folderId, rootId } = useParams<'Folder'>();
    return <Browser key={folderId} folderId={folderId} rootId={rootId} />;
}

function Browser({ folderId, rootId }: ScreenParams['Folder']): ReactElement {
    const browser = useFolderBrowser(folderId, rootId);
    const { name, root, loss, order, uploads, actions } = browser;
    const isWide = useIsWide();
    const isTop = root === null || root.id === folderId;
    const header = { icon: 'archive-outline', overline: isTop ? browser.companyName : root.name, title: name } as const;

    if (loss) {
        return (
            <Page {...header} layout="board">
                <Lost loss={loss} kind="folder" />
            </Page>
        );
    }

    const buttons = (
        <>
            <SearchButton />
            {isWide && <AddButtons browser={browser} />}
        </>
    );
    const sorting = {
        by: order.by,
        descending: order.direction === 'desc',
        disabled: !browser.online,
        onSort: (by: ListingOrder['by']) => browser.setOrder(orderAfterPressOn(by, order)),
    };
    const isMyBox = isTop && root?.kind === 'mybox';
    return (
        <Page {...header} layout="list" actions={buttons}>
            <FolderToolbar browser={browser} />
            <EntryList
                source={browser.listing}
                extraTitle="Uploader"
                sorting={sorting}
                selection={browser.maySelect ? browser.selection : undefined}
                menuFor={(entry) => actions.offeredFor([entry])}
                onOpen={browser.open}
                empty={
                    <EmptyState
                        icon={isMyBox ? 'tray-arrow-up' : 'folder-open-outline'}
                        message={isMyBox ? 'No files yet — upload your first file' : 'This folder is empty'}
                    >
                        {uploads && <Button label="Choose files" kind="secondary" onPress={browser.startUpload} />}
                    </EmptyState>
                }
            />
            <DropZone folderName={name} onDrop={uploads?.addDropped} />
            <FolderSheets browser={browser} />
            <EntryDialogs actions={actions} />
        </Page>
    );
}

/** A second press turns the order round. The first puts names from A, and the newest or largest on top. */
function orderAfterPressOn(by: ListingOrder['by'], current: ListingOrder): ListingOrder {
    const ascending = by === current.by ? current.direction === 'desc' : by === 'name';
    return { by, direction: ascending ? 'asc' : 'desc' };
}
