import { randomBytes } from 'node:crypto';

import { CHUNK_BYTES } from '@stowgate/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { newCompany } from '../../support/company';
import { download, upload } from '../../support/files';
import { startTestStack } from '../../support/stack';

let stack, ann;

beforeAll(async () => {
    stack = await startTestStack();
    ann = await (await newCompany(stack)).addUser('ann');
});
afterAll(() => stack.stop());

test.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1])('%i bytes come back the same', async (size) => {
    const bytes = randomBytes(size);
    const { fileId } = await upload(ann, ann.myBoxId, `${size}.bin`, bytes);
    expect((await download(ann, fileId)).equals(bytes)).toBe(true);
});
