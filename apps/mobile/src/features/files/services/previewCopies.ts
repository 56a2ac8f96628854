import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { createFileSink } from '../../../services/fileSink';
import { emptyPrivateFolder, privateFolder, removeIfPresent } from '../../../services/privateFolders';
import type { PreviewCopies } from './previewCopyTypes';

export const previewCopies: PreviewCopies = {
    create(extension) {
        const directory = new Directory(privateFolder('previews'), randomUUID());
        const name = `preview.${extension}`;
        const { uri } = new File(directory, name);
        return {
            sink: createFileSink(directory, name),
            uri: () => uri,
            // The newer API encodes only whole files.
            readBase64: (position, length) => readAsStringAsync(uri, { encoding: 'base64', position, length }),
            remove: () => removeIfPresent(directory),
        };
    },
    removeAll: () => emptyPrivateFolder('previews'),
};
