import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { readEnvironment } from './environment';

const key = randomBytes(32);
const COMPLETE = {
    STOWGATE_MASTER_KEYS: `2027:${key.toString('base64')}, 2026:${randomBytes(32).toString('base64')}`,
    STOWGATE_S3_ACCESS_KEY_ID: 'id',
    STOWGATE_S3_SECRET_ACCESS_KEY: 'secret',
    GCLOUD_PROJECT: 'acme-files',
    STOWGATE_WEB_API_KEY: 'public',
    STOWGATE_BLOBS_URL: 'https://blobs.example.com/',
    STOWGATE_LINKS_URL: 'https://links.example.com',
    STOWGATE_ALLOWED_ORIGINS: 'https://files.example.com/, https://files.example.org',
    STOWGATE_S3_ENDPOINT: 'https://store.example.com',
    STOWGATE_S3_BUCKET: 'stowgate',
};

test('settings are read as people type them', () => {
    expect(readEnvironment(COMPLETE)).toMatchObject({
        STOWGATE_MASTER_KEYS: [{ id: '2027', secret: key }, { id: '2026' }],
        STOWGATE_BLOBS_URL: 'https://blobs.example.com',
        STOWGATE_ALLOWED_ORIGINS: ['https://files.example.com', 'https://files.example.org'],
        STOWGATE_PROXY_HOPS: 1,
    });
});

test('a start names every missing setting at once', () => {
    const faults = Object.keys(COMPLETE).map((name) => `  ${name} is missing`);
    expect(() => readEnvironment({})).toThrow(faults.join('\n'));
});

test('a short key is refused without being shown', () => {
    expect(() => readEnvironment({ ...COMPLETE, STOWGATE_MASTER_KEYS: 'a:c2hvcnQ=' })).toThrow(
        /^Stowgate cannot start:\n {2}STOWGATE_MASTER_KEYS must be "id:key", the key being 32 bytes in base64$/,
    );
});
