import { requireProgram } from './prerequisites';

/** How Playwright starts the system's Chromium. No name but localhost resolves, so nothing leaves loopback. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
    return {
        executablePath: requireProgram('chromium'),
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
    };
}
