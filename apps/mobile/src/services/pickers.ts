import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import type { DocumentChoice, PickedFile } from './localFileTypes';
import { stagedCopyOf, stageInBackground } from './stagedCopies';

const IOS_PICKER_LEAVES_MS = 800;

export async function pickDocuments({ mimeTypes, multiple = true }: DocumentChoice = {}): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, copyToCacheDirectory: false });
    return (assets ?? []).map(({ uri, name, lastModified }) =>
        Platform.OS === 'ios' ? adoptCopy(uri, name, lastModified) : referToOriginal(uri, name),
    );
}

export async function pickPhotos(): Promise<PickedFile[]> {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) return pickDocuments();
    const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        shouldDownloadFromNetwork: true,
        // Only with both of these does the picker hand over a photo's own bytes, without encoding it again.
        quality: 1,
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    // It answers as it begins to slide away. A sheet that closed beneath it now would stay, unseen, and take all touches.
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_PICKER_LEAVES_MS));
    return (assets ?? []).map((asset) => adoptCopy(asset.uri, asset.fileName || madeUpName(asset), null));
}

function madeUpName({ type, uri }: ImagePicker.ImagePickerAsset): string {
    return `${type === 'video' ? 'Video' : 'Photo'} ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}${new File(uri).extension}`;
}

/** The picker made a temporary copy, which the system could remove before its turn comes. */
function adoptCopy(uri: string, name: string, modifiedMs: number | null): PickedFile {
    const id = randomUUID();
    new File(uri).moveSync(stagedCopyOf(id));
    return { id, name, sizeBytes: stagedCopyOf(id).size, modifiedMs };
}

function referToOriginal(originalUri: string, name: string): PickedFile {
    const id = randomUUID();
    const original = new File(originalUri);
    stageInBackground(id, original);
    return { id, name, originalUri, sizeBytes: original.size, modifiedMs: original.modificationTime };
}
