import { z } from 'zod';

/** Auth always lives in this project. Firestore may use another, so that test files do not see each other's data. */
export const AUTH_PROJECT_ID = 'demo-stowgate';

const devSettingsSchema = z.object({
    projectId: z.string(),
    frontUrl: z.url(),
    authUrl: z.url(),
    firestoreUrl: z.url(),
    /** How clients reach the emulators, where that is not as the server does. */
    clientRoutes: z.object({ authUrl: z.url(), firestoreUrl: z.url() }).optional(),
    blobDir: z.string(),
    assetsDir: z.string(),
});
export type DevSettings = z.output<typeof devSettingsSchema>;

/** What a process needs in order to run the dev entry point. */
export function devEnvironment(settings: DevSettings): Record<string, string> {
    return {
        STOWGATE_DEV_SETTINGS: JSON.stringify(settings),
        GCLOUD_PROJECT: AUTH_PROJECT_ID,
        FIREBASE_AUTH_EMULATOR_HOST: new URL(settings.authUrl).host,
        FIRESTORE_EMULATOR_HOST: new URL(settings.firestoreUrl).host,
        // Otherwise firebase-admin looks for Google's metadata server.
        METADATA_SERVER_DETECTION: 'none',
    };
}

export function settingsFromEnvironment(): DevSettings {
    return devSettingsSchema.parse(JSON.parse(process.env.STOWGATE_DEV_SETTINGS ?? '{}'));
}
