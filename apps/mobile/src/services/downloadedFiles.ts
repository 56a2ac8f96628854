import { localFileName, Refusal } from '@stowgate/shared';
import { Directory, type File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileSink } from './fileSink';
import type { DownloadedFile, DownloadedFiles } from './localFileTypes';
import { emptyPrivateFolder, fileNamed, privateFolder, removeIfPresent } from './privateFolders';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const folderOf = (id: string): Directory => new Directory(privateFolder('downloads'), id);
const nameOf = ({ name }: DownloadedFile): string => localFileName(name, Platform.OS);

function savedCopyOf(file: DownloadedFile): File {
    const copy = fileNamed(folderOf(file.id), nameOf(file));
    if (!copy.exists) throw new Refusal('local_failure', 'This file is no longer on this device. Download it again');
    return copy;
}

async function share(file: DownloadedFile): Promise<void> {
    await shareAsync(savedCopyOf(file).uri, { dialogTitle: file.name });
}

/** iOS opens files in other apps from its share sheet. So does Android, when no app can view the file. */
async function open(file: DownloadedFile): Promise<void> {
    if (Platform.OS === 'ios') return share(file);
    const { contentUri } = savedCopyOf(file);
    await startActivityAsync('android.intent.action.VIEW', {
        data: contentUri,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
    }).catch(() => share(file));
}

export const downloadedFiles: DownloadedFiles = {
    sinkFor: (file) => createFileSink(folderOf(file.id), nameOf(file)),
    handOver: { open, share },
    remove: (id) => removeIfPresent(folderOf(id)),
    removeAllBut(ids) {
        emptyPrivateFolder('downloads', ids);
        for (const name of ['previews', 'exports', 'requests'] as const) emptyPrivateFolder(name);
    },
};
