import { setTimeout as sleep } from 'node:timers/promises';

import type { CallClient } from '@stowgate/client';
import { Refusal } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { stayConnected } from '../../../services/stayConnected';
import { printNote } from '../../../terminal/output';
import type { Tally } from '../domain/tally';
import { createBackupRounds } from '../services/backupRounds';
import { watchChanges } from '../services/changes';
import { entriesIn, namedEntry } from '../services/localEntries';
import { report } from '../services/report';
import { sendTree, type SendOptions } from '../services/sendTree';

/** Lets a burst of changes become one pass. */
const GATHER_MS = 2_000;

export async function backup(localFolder: string, remoteFolder: string, options: { watch?: boolean }): Promise<void> {
    const { kind, localPath } = await namedEntry(localFolder);
    if (kind !== 'folder') throw new Refusal('invalid', `${localFolder} is not a folder`);
    const pass = async (client: CallClient, scope: Omit<SendOptions, 'mode'> = {}): Promise<Tally> =>
        sendTree(client, await entriesIn(localPath), remoteFolder, { ...scope, mode: 'backup' });
    if (!options.watch) return report('Sent', await pass(await connectSignedIn()));

    const rounds = createBackupRounds(localPath);
    await watchChanges(localPath, rounds.noteChange);
    printNote(`Watching ${localPath}. Press Ctrl-C to stop`);
    await stayConnected(async (client, signal) => {
        while (!signal.aborted) {
            await rounds.runDue(async (scope) => {
                const tally = await pass(client, { scope, signal });
                if (!scope || tally.moved + tally.failures.length > 0) report('Sent', tally);
                return tally;
            });
            await sleep(GATHER_MS, undefined, { signal });
        }
    });
}
