import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Sealed } from '@stowgate/shared';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface MasterKey {
    id: string;
    secret: Buffer;
}

/** `context` names the document that a secret belongs to, so that it opens nowhere else. */
export interface Keyring {
    currentId: string;
    seal(secret: Uint8Array, context: string): Sealed;
    open(sealed: Sealed, context: string): Buffer;
}

/** The first key seals. The others only open what was sealed before a rotation. */
export function createKeyring(masterKeys: [MasterKey, ...MasterKey[]]): Keyring {
    const [current] = masterKeys;
    return {
        currentId: current.id,
        seal(secret, context) {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = createCipheriv('aes-256-gcm', current.secret, nonce).setAAD(Buffer.from(context));
            const data = Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
            return { keyId: current.id, data: data.toString('base64') };
        },
        open(sealed, context) {
            const key = masterKeys.find(({ id }) => id === sealed.keyId);
            if (!key) throw new Error(`The master key "${sealed.keyId}" is not among the configured keys`);
            const data = Buffer.from(sealed.data, 'base64');
            const decipher = createDecipheriv('aes-256-gcm', key.secret, data.subarray(0, NONCE_BYTES))
                .setAAD(Buffer.from(context))
                .setAuthTag(data.subarray(-TAG_BYTES));
            return Buffer.concat([decipher.update(data.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
        },
    };
}
