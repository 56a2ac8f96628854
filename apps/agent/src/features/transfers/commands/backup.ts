import { setTimeout as sleep } from 'node:timers/promises';

import type { Client } from '@stowgate/client';
import { HOUR_MS, Refusal } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { stayConnected } from '../../../services/stayConnected';
import { printNote } from '../../../terminal/output';
import type { Tally } from '../domain/tally';
import { watchChanges } from '../services/changes';
import { entriesIn, namedEntry } from '../services/localEntries';
import { report } from '../services/report';
import { sendTree, type SendOptions } from '../services/sendTree';

/** Lets a burst of changes become one pass. */
const GATHER_MS = 2_000;

export async function backup(localFolder: string, remoteFolder: string, options: { watch?: boolean }): Promise<void> {
    const { kind, localPath } = await namedEntry(localFolder);
    if (kind !== 'folder') throw new Refusal('invalid', `${localFolder} is not a folder`);
    const pass = async (client: Client, scope: Omit<SendOptions, 'mode'> = {}): Promise<Tally> =>
        sendTree(client, await entriesIn(localPath), remoteFolder, { ...scope, mode: 'backup' });
    if (!options.watch) return report('Sent', await pass(await connectSignedIn()));

    const changes = await watchChanges(localPath);
    printNote(`Watching ${localPath}. Press Ctrl-C to stop`);
    await stayConnected(async (client, signal) => {
        // A whole pass each hour tries failed files again, and finds whatever the system did not report.
        while (!signal.aborted) {
            changes.take();
            report('Sent', await pass(client, { signal }));
            for (const dueMs = Date.now() + HOUR_MS; Date.now() < dueMs;) {
                await sleep(GATHER_MS, undefined, { signal });
                const includes = changes.take();
                const tally = includes && (await pass(client, { includes, signal }));
                if (tally && tally.moved + tally.failures.length > 0) report('Sent', tally);
            }
        }
    });
}
