import { z } from 'zod';

const MASTER_KEY = /^([\w-]+):([A-Za-z0-9+/]{43}=)$/;

const text = z.string({ error: 'is missing' }).min(1, 'is missing');
const list = text.transform((value) => value.split(',').map((item) => item.trim()));
export const webAddressSchema = text
    .pipe(z.url({ protocol: /^https?$/, error: 'is not a web address' }))
    .transform((url) => url.replace(/\/+$/, ''));

const masterKey = z
    .string()
    .regex(MASTER_KEY, 'must be "id:key", the key being 32 bytes in base64')
    .transform((entry) => {
        const [id = '', secret = ''] = entry.split(':');
        return { id, secret: Buffer.from(secret, 'base64') };
    });

const secretsSchema = z.object({
    /** The key that seals comes first. */
    STOWGATE_MASTER_KEYS: list
        .pipe(z.tuple([masterKey], masterKey))
        .refine((keys) => new Set(keys.map(({ id }) => id)).size === keys.length, 'uses an id twice'),
    STOWGATE_S3_ACCESS_KEY_ID: text,
    STOWGATE_S3_SECRET_ACCESS_KEY: text,
});

const environmentSchema = secretsSchema.extend({
    GCLOUD_PROJECT: text,
    STOWGATE_WEB_API_KEY: text,
    STOWGATE_BLOBS_URL: webAddressSchema,
    STOWGATE_LINKS_URL: webAddressSchema,
    STOWGATE_ALLOWED_ORIGINS: list.pipe(z.array(webAddressSchema)),
    STOWGATE_S3_ENDPOINT: webAddressSchema,
    STOWGATE_S3_BUCKET: text,
    STOWGATE_S3_REGION: text.default('us-east-1'),
    STOWGATE_PROXY_HOPS: text
        .regex(/^[1-9]$/, 'must be a number from 1 to 9')
        .transform(Number)
        .default(1),
    STOWGATE_LOCATION_DIR: text.optional(),
    STOWGATE_AUTH_URL: webAddressSchema.optional(),
    STOWGATE_FIRESTORE_URL: webAddressSchema.optional(),
});

/** The settings that belong in Secret Manager. */
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Names every setting that is missing or wrong, and never its value. */
export function readEnvironment(environment: NodeJS.ProcessEnv): z.output<typeof environmentSchema> {
    const result = environmentSchema.safeParse(environment);
    if (result.success) return result.data;
    const faults = result.error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`);
    throw new Error(['Stowgate cannot start:', ...new Set(faults)].join('\n'));
}
