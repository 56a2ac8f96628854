import { randomBytes } from 'node:crypto';

import type { BlobRecord } from '@stowgate/shared';

import type { ServerParts } from '../../../parts';
import { blobKeyContext } from './blobStoreOf';

const BLOB_KEY_BYTES = 32;

type BlobDraft = Pick<BlobRecord, 'id' | 'companyId' | 'ownerUserId' | 'purpose' | 'sizeBytes' | 'upload'>;

/** The record to commit before any of the blob's bytes are accepted. */
export function newBlob({ keys, clock }: ServerParts, draft: BlobDraft): BlobRecord {
    const key = keys.seal(randomBytes(BLOB_KEY_BYTES), blobKeyContext(draft.id));
    return { ...draft, key, state: 'open', checksum: null, keepUntil: null, touchedAt: clock.now() };
}
