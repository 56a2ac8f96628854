import type { ServerParts } from '../parts';

export interface Terminal {
    stdin: NodeJS.ReadableStream;
    stdout: { write(text: string): unknown };
    stderr: { write(text: string): unknown };
}

/** What every command is given. The parts are made only when one runs, so that help needs no settings. */
export interface OperatorContext extends Terminal {
    makeParts: () => ServerParts;
}
