import { rm } from 'node:fs/promises';
import path from 'node:path';

import { CALL_TIMEOUT_MS, Refusal, sessionEndRefusal } from '@stowgate/shared';
import type { Persistence } from 'firebase/auth';
import { z } from 'zod';

import { readPrivateFile, SETTINGS_DIR, writePrivateFile, type SavedLogin } from './settings';

const TOKEN_ENDPOINT = 'securetoken.googleapis.com/v1/token';

const storedUserSchema = z.looseObject({
    stsTokenManager: z.looseObject({ accessToken: z.string(), refreshToken: z.string() }),
});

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

/** Firebase does not say why it dropped a user at start-up. Its REST API does. */
export async function whyTokensFailed(login: SavedLogin): Promise<Refusal> {
    const ended = new Refusal('signed_out', 'Your session has ended. Run "stowgate login"');
    const user = await readPrivateFile(fileOf(login), storedUserSchema);
    if (!user) return ended;
    const { authUrl, apiKey } = login.config;
    const endpoint = authUrl ? `${authUrl}/${TOKEN_ENDPOINT}` : `https://${TOKEN_ENDPOINT}`;
    const response = await fetch(`${endpoint}?key=${encodeURIComponent(apiKey)}`, {
        method: 'POST',
        body: new URLSearchParams({ grant_type: 'refresh_token', refresh_token: user.stsTokenManager.refreshToken }),
        signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    }).catch(() => null);
    if (response?.status !== 400) return new Refusal('unreachable');
    return (await response.text()).includes('USER_DISABLED') ? sessionEndRefusal('locked') : ended;
}
