import path from 'node:path';

import { Refusal } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { namedEntry } from '../services/localEntries';
import { report } from '../services/report';
import { sendTree } from '../services/sendTree';

export async function put(paths: string[], options: { replace?: boolean }): Promise<void> {
    const remoteFolder = paths.at(-1);
    if (remoteFolder === undefined || paths.length < 2) {
        throw new Refusal(
            'invalid',
            'Name what to upload, and then the remote folder: stowgate put report.pdf "/My Box"',
        );
    }
    const distinct = new Map(paths.slice(0, -1).map((typed) => [path.resolve(typed), typed]));
    const entries = await Promise.all([...distinct.values()].map(namedEntry));
    const mode = options.replace ? 'replace' : 'keepBoth';
    report('Sent', await sendTree(await connectSignedIn(), entries, remoteFolder, { mode }));
}
