const CONTROLS = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** Names come from other people, and must not move the cursor or reorder a line. The escapes are also JSON's. */
export function asText(text: string): string {
    return text.replace(CONTROLS, (control) => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function printResult(line: string): void {
    process.stdout.write(`${asText(line)}\n`);
}

export function printNote(line: string): void {
    if (process.stderr.isTTY) {
        // Takes the place of a progress bar, which draws itself again below.
        process.stderr.cursorTo(0);
        process.stderr.clearLine(0);
    }
    process.stderr.write(`${asText(line)}\n`);
}

export async function flushOutput(): Promise<void> {
    await Promise.all([process.stdout, process.stderr].map((stream) => new Promise((done) => stream.write('', done))));
}
