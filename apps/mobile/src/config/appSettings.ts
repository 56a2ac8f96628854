import { z } from 'zod';

export const appSettingsSchema = z.object({
    serverUrl: z.url('This build has no server. Set EXPO_PUBLIC_SERVER_URL to its address, and build again'),
});
export type AppSettings = z.output<typeof appSettingsSchema>;

/** Checked when the app connects, where a fault can be shown on the screen. */
export function readAppSettings(): AppSettings {
    return { serverUrl: String(process.env.EXPO_PUBLIC_SERVER_URL) };
}
