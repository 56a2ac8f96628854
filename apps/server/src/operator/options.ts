import { text } from 'node:stream/consumers';

import { parseOrRefuse, passwordSchema } from '@stowgate/shared';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

import type { Terminal } from './context';

export function parsedBy(schema: z.ZodType<string>): (value: string) => string {
    return (value) => {
        const result = schema.safeParse(value);
        if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
        return result.data;
    };
}

/** There is no option that takes a password, which would stay in the shell's history and the list of processes. */
export function passwordStdinOption(): Option {
    return new Option('--password-stdin', 'read the password from standard input instead of generating one');
}

export async function readPassword({ stdin }: Terminal): Promise<string> {
    return parseOrRefuse(passwordSchema, (await text(stdin)).replace(/\r?\n$/, ''));
}
