import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { clientConfigSchema, idSchema, Refusal } from '@stowgate/shared';
import envPaths from 'env-paths';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import { nullIfMissing } from '../app/errors';

const OWNER_ONLY = { folder: 0o700, file: 0o600 };
const SETTINGS_FILE = 'settings.json';

// The data folder, because Windows copies the one for configuration to every PC that its user signs in to.
export const SETTINGS_DIR = path.resolve(process.env.STOWGATE_HOME || envPaths('stowgate', { suffix: '' }).data);

const savedLoginSchema = z.object({
    /** Names the file of this login's tokens, so that a command left over from an earlier login cannot touch them. */
    id: idSchema,
    serverUrl: z.string(),
    config: clientConfigSchema,
});
export type SavedLogin = z.output<typeof savedLoginSchema>;

const settingsSchema = z.object({
    /** Outlives a sign-out, so that an approved PC stays approved. */
    fingerprint: z.string(),
    lastTyped: z.object({ server: z.string(), company: z.string(), user: z.string() }),
    login: savedLoginSchema.extend({ sessionId: idSchema }).nullable(),
});
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(): Promise<Settings | null> {
    return readPrivateFile(SETTINGS_FILE, settingsSchema);
}

export function saveSettings(settings: Settings): Promise<void> {
    return writePrivateFile(SETTINGS_FILE, settings);
}

export async function readPrivateFile<Content>(name: string, schema: z.ZodType<Content>): Promise<Content | null> {
    const file = path.join(SETTINGS_DIR, name);
    const text = await readFile(file, 'utf8').catch(nullIfMissing);
    try {
        return text === null ? null : schema.parse(JSON.parse(text));
    } catch {
        throw new Refusal('local_failure', `${file} is damaged. Delete it, and run "stowgate login"`);
    }
}

/** Atomic, so that commands that run at once never read half a file. */
export async function writePrivateFile(name: string, content: unknown): Promise<void> {
    await mkdir(SETTINGS_DIR, { recursive: true, mode: OWNER_ONLY.folder });
    await writeFileAtomic(path.join(SETTINGS_DIR, name), JSON.stringify(content, null, 4), { mode: OWNER_ONLY.file });
}
