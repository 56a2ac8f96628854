import { randomUUID } from 'expo-crypto';

import type { PickedFile } from './localFileTypes';

/** The files that this page was given, by pick. A reload loses them. */
export const browserFiles = new Map<string, File>();

export function pickedFromBrowser(file: File): PickedFile {
    const id = randomUUID();
    browserFiles.set(id, file);
    return { id, name: file.name, sizeBytes: file.size, modifiedMs: file.lastModified };
}
