import type { ListingOrder } from '@stowgate/client';
import type { ReactElement } from 'react';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ListRow } from '../../../components/ListRow';
import type { Choice } from '../../../components/Segmented';
import { Menu, Sheet } from '../../../components/Sheet';
import type { PickedFile } from '../../../services/localFileTypes';
import { pickDocuments, pickPhotos } from '../../../services/pickers';
import type { FolderBrowser } from '../hooks/useFolderBrowser';
import { ClashDialog } from './ClashDialog';
import { NameDialog } from './NameDialog';

const ORDERS: Choice<ListingOrder>[] = [
    { label: 'Name, A to Z', value: { by: 'name', direction: 'asc' } },
    { label: 'Name, Z to A', value: { by: 'name', direction: 'desc' } },
    { label: 'Newest first', value: { by: 'modified', direction: 'desc' } },
    { label: 'Oldest first', value: { by: 'modified', direction: 'asc' } },
    { label: 'Largest first', value: { by: 'size', direction: 'desc' } },
    { label: 'Smallest first', value: { by: 'size', direction: 'asc' } },
];

/** Whichever sheet or dialog the folder's own buttons have opened. */
export function FolderSheets({ browser }: { browser: FolderBrowser }): ReactElement | null {
    const { name, order, uploads, selection } = browser;
    const close = (): void => browser.showSheet(null);
    // iOS shows the picker on top of this sheet, and would dismiss it along with the sheet.
    const uploadFrom = (pick: () => Promise<PickedFile[]>): void => uploads?.addPicked(pick().finally(close));

    switch (browser.sheet) {
        case 'source':
            return (
                <Sheet title="Upload from" onClose={close}>
                    <ListRow icon="folder-open-outline" title="Files" onPress={() => uploadFrom(pickDocuments)} />
                    <ListRow
                        icon="image-multiple-outline"
                        tone="accent"
                        title="Camera roll"
                        onPress={() => uploadFrom(pickPhotos)}
                    />
                </Sheet>
            );
        case 'newFolder':
            return (
                <NameDialog
                    icon="folder-plus-outline"
                    title="New Folder"
                    confirmLabel="Create"
                    onSave={browser.addFolder}
                    onClose={close}
                />
            );
        case 'sort':
            return (
                <ChoiceSheet
                    label="Sort by"
                    choices={ORDERS}
                    value={
                        ORDERS.find(({ value }) => value.by === order.by && value.direction === order.direction)?.value
                    }
                    onChange={browser.setOrder}
                    onClose={close}
                />
            );
        case 'more':
            return (
                <Menu
                    title={name}
                    onClose={close}
                    items={[
                        { label: 'Select', icon: 'checkbox-multiple-marked-outline', onPress: selection.begin },
                        uploads !== null && { label: 'Trash', icon: 'trash-can-outline', onPress: browser.openTrash },
                    ]}
                />
            );
        case null:
            return uploads?.question ? <ClashDialog {...uploads.question} /> : null;
    }
}
