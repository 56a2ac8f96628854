import { Refusal, type BlobRecord, type UploadIntent, type User } from '@stowgate/shared';
import type { Query } from 'firebase-admin/firestore';

import type { Database } from '../../../infrastructure/database';
import type { Change } from '../infrastructure/change';
import type { Reading } from '../infrastructure/reading';
import { reserve } from './usage';

export type UploadRecord = BlobRecord & { upload: UploadIntent };

export function unfinishedUploads(db: Database): Query<BlobRecord, BlobRecord> {
    return db.blobs.where('purpose', '==', 'file').where('state', '==', 'open');
}

export function loadUploads(reading: Reading, items: { uploadId: string }[]): Promise<void> {
    return reading.load(items.map(({ uploadId }) => reading.db.blobs.doc(uploadId)));
}

export function ownUpload(reading: Reading, user: User, uploadId: string): UploadRecord | undefined {
    const blob = reading.peek(reading.db.blobs.doc(uploadId));
    if (!blob) return undefined;
    if (blob.ownerUserId !== user.id || !blob.upload) throw new Refusal('forbidden', 'That is not one of your uploads');
    return { ...blob, upload: blob.upload };
}

export function requireOpen(blob: BlobRecord): void {
    if (blob.state !== 'open') throw new Refusal('cancelled', 'This upload was cancelled');
}

export function abandonUpload(change: Change, blob: BlobRecord): void {
    change.update(change.db.blobs.doc(blob.id), { state: 'dead' });
    reserve(change, blob.ownerUserId, -blob.sizeBytes);
}
