import type { FolderAddress } from '@stowgate/client';

import { useAppNavigation } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import type { Entry } from '../domain/entries';
import { useBrowsing } from '../state/browsing';

interface FileNavigation {
    open: (entry: Entry) => void;
    openFolder: (address: FolderAddress) => void;
    /** Goes back to the folder if the user came through it, so that Back does not lead down again. */
    returnTo: (address: FolderAddress) => void;
}

export function useFileNavigation(): FileNavigation {
    const navigation = useAppNavigation();
    const { myBoxId } = useAccount().user;
    const { setOpenedFile } = useBrowsing();
    const openFolder = ({ id, rootId }: FolderAddress): void => navigation.push('Folder', { folderId: id, rootId });

    function returnTo(address: FolderAddress): void {
        const { routes } = navigation.getState();
        const index = routes.findLastIndex(
            ({ name, params }) => name === 'Folder' && params && 'folderId' in params && params.folderId === address.id,
        );
        if (index >= 0) navigation.pop(routes.length - 1 - index);
        else if (address.id === myBoxId) navigation.popTo('Home', { screen: 'MyBox' });
        else openFolder(address);
    }

    function open(entry: Entry): void {
        if (!entry.file) return openFolder(entry);
        setOpenedFile(entry.file);
        navigation.push('FileDetail', { fileId: entry.id });
    }

    return { open, openFolder, returnTo };
}
