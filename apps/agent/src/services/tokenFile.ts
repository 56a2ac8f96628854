import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Persistence } from 'firebase/auth';
import { z } from 'zod';

import { readPrivateFile, SETTINGS_DIR, writePrivateFile, type SavedLogin } from './settings';

const storedUserSchema = z.looseObject({ stsTokenManager: z.looseObject({ accessToken: z.string() }) });

const fileOf = (login: SavedLogin): string => `tokens-${login.id}.json`;

/**
 * Firebase has no persistence for Node, so this is a class of the shape that its own have. Firebase forgets a user on
 * any failed check at start-up, a passing one included. So only `removeTokens` deletes the file.
 */
export async function tokenPersistence(login: SavedLogin): Promise<Persistence> {
    let user = await readPrivateFile(fileOf(login), storedUserSchema);
    return class {
        static readonly type = 'LOCAL';
        readonly type = 'LOCAL';
        _isAvailable = (): Promise<boolean> => Promise.resolve(true);
        _get = (): Promise<unknown> => Promise.resolve(user);
        _remove = (): Promise<void> => Promise.resolve();
        _addListener = (): void => undefined;
        _removeListener = (): void => undefined;

        async _set(_key: string, value: unknown): Promise<void> {
            const earlierToken = user?.stsTokenManager.accessToken;
            user = storedUserSchema.parse(value);
            if (user.stsTokenManager.accessToken !== earlierToken) await writePrivateFile(fileOf(login), user);
        }
    };
}

export function removeTokens(login: SavedLogin): Promise<void> {
    return rm(path.join(SETTINGS_DIR, fileOf(login)), { force: true });
}
