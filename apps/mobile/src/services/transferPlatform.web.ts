import type { TransferPlatform } from '@stowgate/client';

export const transferPlatform: TransferPlatform = {
    chunksInFlight: 4,
    sha256: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource)),
    randomId: () => crypto.randomUUID(),
};
