import { FILES_AT_ONCE, type TransferControl } from '@stowgate/client';
import { isRefusal, MAX_BATCH_ITEMS, withOwnStop, type RefusalCode } from '@stowgate/shared';
import pLimit from 'p-limit';

import { PASSING_FAULTS, reasonOf } from '../../../app/errors';
import { startProgress } from '../../../terminal/progress';
import { emptyTally, type Tally } from '../domain/tally';

/** Every other file would meet these too. */
const GENERAL_FAULTS: RefusalCode[] = [...PASSING_FAULTS, 'signed_out', 'locked', 'account_ended', 'device_denied'];

export interface FileWork {
    label: string;
    work: () => Promise<void>;
}

/** In all of these a failure is put down to `label`, and the job goes on. */
export interface TreeJob {
    /** Aborts once the whole job has failed or been stopped. */
    signal: AbortSignal;
    /** Visits many folders at a time, so that their calls and queries can be shared. `visit` gives the subfolders. */
    walk<Folder extends { label: string }>(top: Folder[], visit: (folder: Folder) => Promise<Folder[]>): Promise<void>;
    /**
     * Resolves once one folder's files have all started, which holds the walk back while enough are under way. They
     * start together, because the server checks every folder that a batch touches.
     */
    startFiles(files: FileWork[]): Promise<void>;
    move<Result>(
        name: string,
        sizeBytes: number,
        transfer: (control: TransferControl) => Promise<Result>,
    ): Promise<Result>;
    countUnchanged(): void;
}

export async function runTreeJob(
    direction: keyof typeof FILES_AT_ONCE,
    plan: (job: TreeJob) => Promise<void>,
    stopped?: AbortSignal,
): Promise<Tally> {
    const tally = emptyTally();
    const progress = startProgress();
    const inTurn = pLimit(FILES_AT_ONCE[direction]);
    const folderByFolder = pLimit(1);
    const underWay = new Set<Promise<unknown>>();

    return withOwnStop(stopped, async (own) => {
        const { signal } = own;

        async function attempt<Result>(label: string, work: () => Promise<Result>): Promise<Result | undefined> {
            try {
                return signal.aborted ? undefined : await work();
            } catch (error) {
                if (isRefusal(error, ...GENERAL_FAULTS)) own.abort(error);
                else tally.failures.push({ label, reason: reasonOf(error) });
                return undefined;
            }
        }

        const startFile = ({ label, work }: FileWork): Promise<void> =>
            new Promise((started) => {
                const running: Promise<unknown> = inTurn(() => {
                    started();
                    return attempt(label, work);
                }).then(() => underWay.delete(running));
                underWay.add(running);
            });

        await plan({
            signal,
            async walk(top, visit) {
                let waiting = top;
                while (waiting.length > 0 && !signal.aborted) {
                    const wave = waiting.slice(0, MAX_BATCH_ITEMS);
                    const below = await Promise.all(wave.map((folder) => attempt(folder.label, () => visit(folder))));
                    waiting = waiting.slice(wave.length).concat(...below.map((folders) => folders ?? []));
                }
            },
            startFiles: (files) =>
                folderByFolder(async () => {
                    for (const file of files) await startFile(file);
                }),
            async move(name, sizeBytes, transfer) {
                const { report, end } = progress.add(name, sizeBytes);
                const result = await transfer({ signal, onProgress: report }).finally(end);
                tally.moved += 1;
                tally.movedBytes += sizeBytes;
                return result;
            },
            countUnchanged: () => void (tally.unchanged += 1),
        });
        await Promise.all(underWay);
        signal.throwIfAborted();
        return tally;
    }).finally(() => progress.stop());
}
