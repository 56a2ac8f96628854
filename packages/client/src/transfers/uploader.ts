import { isRefusal, Refusal, requireFileSize, type CallRequest, type Uploaded } from '@stowgate/shared';

import { batchedCall, type Line, type Run } from './line';
import type { Content, Sender } from './sender';
import type { UploadTarget } from './types';

const MAX_STARTS = 3;
/** Of two calls that reserve one user's space, one would lose the race, and do all its work again. */
const RESERVATIONS_AT_ONCE = 1;

/** `open` gives the content as it is now, and is asked again for each new start. */
export type Uploader = (target: UploadTarget, open: () => Promise<Content>, run: Run) => Promise<Uploaded>;

export function createUploader(line: Line, send: Sender): Uploader {
    const { client, platform } = line;
    const request = batchedCall(
        line,
        (items: CallRequest<'requestUpload'>['items']) => client.call('requestUpload', { items }),
        RESERVATIONS_AT_ONCE,
    );
    const complete = batchedCall(line, (items: CallRequest<'completeUpload'>['items']) =>
        client.call('completeUpload', { items }),
    );

    async function attempt(target: UploadTarget, content: Content, run: Run): Promise<Uploaded> {
        const { uploadId, folderId, name, onClash } = target;
        const { sizeBytes, modifiedMs: sourceModifiedMs } = content;
        requireFileSize(sizeBytes);
        const begun = await request({ uploadId, folderId, name, onClash, sizeBytes, sourceModifiedMs }, run.signal);
        if (begun.state === 'completed') {
            run.report(sizeBytes, sizeBytes);
            return { fileId: begun.fileId, name: begun.name };
        }
        const { digests, receipt } = await send({ uploadId, content, isResumed: begun.state === 'resumed' }, run);
        const checksum = await content.checksum(digests);
        return complete({ uploadId, checksum, receipt }, run.signal).catch((error: unknown) => {
            // Cancelled from another device while it ran: that is neither a pause nor a reason to start again.
            throw isRefusal(error, 'cancelled') ? new Refusal('not_found', error.message) : error;
        });
    }

    return async (target, open, run) => {
        let { uploadId } = target;
        for (let starts = 1; ; starts += 1) {
            const content = await open();
            try {
                return await attempt({ ...target, uploadId }, content, run);
            } catch (error) {
                // An earlier try completed it meanwhile, and asking again gives the file that it became.
                if (isRefusal(error, 'conflict') && starts < MAX_STARTS) continue;
                // In each of these cases, what is stored under this id is of no more use.
                if (!isRefusal(error, 'source_changed', 'cancelled', 'damaged')) throw error;
                await line.retry(() => line.store.remove(uploadId), run.signal);
                uploadId = platform.randomId();
                target.onRestart?.(uploadId);
                // Chunks from before a restore of the database have lost their key, which one new start mends.
                if (error.code === 'damaged' && starts > 1) throw error;
                if (starts === MAX_STARTS) {
                    throw new Refusal('source_changed', 'The file keeps changing. Try again once it has been saved');
                }
            }
        }
    };
}
