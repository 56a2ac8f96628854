import { Refusal } from '../core';
import { BYTES_PER_GB, formatSize } from '../wording';

export const MAX_FILE_BYTES = 5 * BYTES_PER_GB;
export const MAX_NAME_BYTES = 255;
/** Counted from a My Box or shared folder, which is level 0. */
export const MAX_FOLDER_DEPTH = 50;
export const MAX_BATCH_ITEMS = 200;
export const MAX_VERSIONS = 10;
export const MAX_SEARCH_HITS = 100;
export const TRASH_DAYS = 30;
export const VERSION_DAYS = 30;
export const IDLE_UPLOAD_DAYS = 7;

export function requireFileSize(sizeBytes: number): void {
    if (sizeBytes > MAX_FILE_BYTES) {
        throw new Refusal('over_limit', `A file can be at most ${formatSize(MAX_FILE_BYTES)}`);
    }
}

export function requireFolderDepth(depth: number): void {
    if (depth > MAX_FOLDER_DEPTH) {
        throw new Refusal('over_limit', `Folders can be at most ${MAX_FOLDER_DEPTH} levels deep`);
    }
}
