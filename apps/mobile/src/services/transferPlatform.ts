import type { TransferPlatform } from '@stowgate/client';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { fetchInBackground } from './backgroundSession';

export const transferPlatform: TransferPlatform = {
    chunksInFlight: 2,
    sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource)),
    randomId: randomUUID,
    fetch: Platform.OS === 'ios' ? fetchInBackground : undefined,
};
