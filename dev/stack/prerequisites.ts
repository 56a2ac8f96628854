import which from 'which';

const PROGRAMS = {
    java: { names: ['java'], advice: 'Java was not found. Install Java 17 or later; the Firestore emulator needs it.' },
    firebase: {
        names: ['firebase'],
        advice: 'The Firebase CLI was not found. Install it with: npm install --global firebase-tools@14',
    },
    chromium: {
        names: [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'],
        advice: 'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.',
    },
    rclone: { names: ['rclone'], advice: 'rclone was not found. Put it on PATH; the benchmark compares with it.' },
};

/** The program's path, or an error of one line that says what to install. */
export function requireProgram(program: keyof typeof PROGRAMS): string {
    const { names, advice } = PROGRAMS[program];
    const found = names.map((name) => which.sync(name, { nothrow: true })).find((location) => location !== null);
    if (!found) throw new Error(advice);
    return found;
}
