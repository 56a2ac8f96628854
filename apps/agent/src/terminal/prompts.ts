import { createInterface } from 'node:readline';

import { input, password } from '@inquirer/prompts';
import { Refusal } from '@stowgate/shared';

interface Question {
    label: string;
    secret?: boolean;
    suggestion?: string;
    /** What to say when there is nobody to ask. */
    ifUnanswered: string;
}

export interface Answers {
    interactive: boolean;
    ask(question: Question): Promise<string>;
}

/** Asks at the terminal. Where standard input is a pipe and `fromStdin` is set, each line of it is one answer. */
export function openAnswers(fromStdin = false): Answers {
    if (process.stdin.isTTY) return { interactive: true, ask: askAtTerminal };
    const lines = fromStdin ? createInterface({ input: process.stdin, crlfDelay: Infinity }) : null;
    const reader = lines?.[Symbol.asyncIterator]();
    return {
        interactive: false,
        async ask({ ifUnanswered }) {
            const line = await reader?.next();
            if (!line || line.done) throw new Refusal('invalid', ifUnanswered);
            return line.value;
        },
    };
}

function askAtTerminal({ label, secret, suggestion }: Question): Promise<string> {
    const message = `${label}:`;
    const streams = { output: process.stderr };
    return secret
        ? password({ message, mask: true }, streams)
        : input({ message, default: suggestion, required: true }, streams);
}
