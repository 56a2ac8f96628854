import { z } from 'zod';

const appSettingsSchema = z.object({
    serverUrl: z.url("Set EXPO_PUBLIC_SERVER_URL to the address of the server's api function, and build again"),
});
export type AppSettings = z.output<typeof appSettingsSchema>;

export function readAppSettings(): AppSettings {
    return appSettingsSchema.parse({ serverUrl: process.env.EXPO_PUBLIC_SERVER_URL as unknown });
}
