import { Readable } from 'node:stream';

import { createOperatorProgram } from '@stowgate/server/operator/createOperatorProgram';
import type { ServerParts } from '@stowgate/server/parts';

/** Runs an operator's command in this process. A failure also carries what was `printed`. */
export async function runOperator(parts: ServerParts, args: string[], input = '') {
    let printed = '';
    const output = { write: (text: string) => (printed += text) };
    const terminal = { stdin: Readable.from([input]), stdout: output, stderr: output };
    await createOperatorProgram(() => parts, terminal)
        .parseAsync(args, { from: 'user' })
        .catch((error) => Promise.reject(Object.assign(error, { printed })));
    return { printed, password: /^Password: +(.+)$/m.exec(printed)?.[1] };
}
