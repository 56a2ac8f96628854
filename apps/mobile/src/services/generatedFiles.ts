import { localFileName } from '@stowgate/shared';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileParts } from './localFileTypes';
import { fileNamed, privateFolder, removeIfPresent } from './privateFolders';

/** Writes a file that the app made, part by part, and offers it in the share sheet. */
export async function saveGeneratedFile(name: string, mime: string, parts: FileParts): Promise<void> {
    const file = fileNamed(privateFolder('exports'), localFileName(name, Platform.OS));
    file.create({ overwrite: true });
    try {
        for await (const part of parts) file.write(part, { append: true });
    } catch (error) {
        removeIfPresent(file);
        throw error;
    }
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
