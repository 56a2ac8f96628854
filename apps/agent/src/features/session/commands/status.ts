import { formatSize } from '@stowgate/shared';

import { connectLive, readOwnUser } from '../../../services/connection';
import { readSettings } from '../../../services/settings';
import { printResult } from '../../../terminal/output';

export async function status(options: { json?: boolean }): Promise<void> {
    const { name, loginId, usedBytes, reservedBytes, quotaBytes } = await readOwnUser(await connectLive());
    if (options.json) return printResult(JSON.stringify({ user: loginId, usedBytes, quotaBytes }));
    printResult(`Signed in as ${name} (${loginId}) at ${(await readSettings())?.login?.serverUrl}`);
    printResult(`${formatSize(usedBytes)} of ${formatSize(quotaBytes)} used`);
    if (reservedBytes > 0) printResult(`${formatSize(reservedBytes)} reserved for unfinished uploads`);
}
