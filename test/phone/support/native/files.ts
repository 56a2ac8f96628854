import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { File, Paths, phoneDisk } from './fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));
jest.mock('expo-document-picker', () => ({
    getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-image-picker', () => ({
    UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: false })),
    scheduleNotificationAsync: jest.fn(async () => 'notification'),
}));
jest.mock('react-native-background-actions', () => {
    let running = false;
    return {
        isRunning: () => running,
        start: jest.fn(async () => void (running = true)),
        stop: jest.fn(async () => void (running = false)),
        updateNotification: jest.fn(async () => undefined),
    };
});

/** What the next document picker gives: on iOS temporary copies, on Android the originals. Gives the originals' paths. */
export function offerDocuments(documents: Record<string, string | Uint8Array>) {
    const offered = Object.entries(documents).map(([name, content]) => {
        const original = new File(phoneDisk.documentUri(randomUUID()));
        phoneDisk.grantedUris.add(original.uri);
        original.write(content);
        const { uri } = Platform.OS === 'ios' ? temporaryCopy(content) : original;
        return { path: original.path, asset: { uri, name, lastModified: original.modificationTime } };
    });
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: offered.map(({ asset }) => asset) });
    return offered.map(({ path }) => path);
}

/** What the next photo picker gives. Like the real one it may know neither a name nor a size. */
export function offerPhotos(photos: { content: Uint8Array; extension: string; fileName?: string }[]) {
    const assets = photos.map(({ content, extension, fileName = null }) => ({
        uri: temporaryCopy(content, extension).uri,
        type: 'image',
        fileName,
    }));
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}

/** The file last handed to the share sheet. */
export function lastShared() {
    const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
    return { name: file.name, content: fs.readFileSync(file.path) };
}

function temporaryCopy(content: string | Uint8Array, extension = '') {
    const copy = new File(Paths.cache, `${randomUUID()}${extension}`);
    copy.write(content);
    return copy;
}

afterAll(() => fs.rmSync(phoneDisk.root, { recursive: true, force: true }));
