import type { DownloadSink, UploadSource } from '@stowgate/client';
import { byteCountSchema, idSchema, Refusal } from '@stowgate/shared';
import { z } from 'zod';

export const pickedFileSchema = z.object({
    id: idSchema,
    name: z.string(),
    sizeBytes: byteCountSchema,
    modifiedMs: z.number().nullable(),
    /** The user's own file, on a platform that lets it be read in place. It is never moved or removed. */
    originalUri: z.string().optional(),
});
export type PickedFile = z.output<typeof pickedFileSchema>;

export interface DocumentChoice {
    mimeTypes?: string[];
    multiple?: boolean;
}

export interface PickedFiles {
    sourceOf(picked: PickedFile): UploadSource;
    /** False once a restart has taken the file away. */
    isReadable(picked: PickedFile): boolean;
    /** Drops the app's hold on the file, and any copy that the app made. */
    release(picked: PickedFile): void;
    releaseAllBut(pickIds: string[]): void;
}

export interface DownloadedFile {
    id: string;
    name: string;
}

export interface DownloadedFiles {
    sinkFor(file: DownloadedFile): DownloadSink;
    /** Absent in a browser, which keeps a finished download itself. */
    handOver?: Record<'open' | 'share', (file: DownloadedFile) => Promise<void>>;
    remove(id: string): void;
    /** Also removes previews and exports. */
    removeAllBut(ids: string[]): void;
}

export type FileParts = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export function unreadablePick(): Refusal {
    return new Refusal('local_failure', 'The file has changed or moved. Choose it again', {
        facts: { pickAgain: true },
    });
}
