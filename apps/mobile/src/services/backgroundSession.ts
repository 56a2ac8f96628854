import { BLOB_PATHS } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import { privateFolder, removeIfPresent } from './privateFolders';

/** A `fetch` that gives chunks to iOS's background session, which carries them on while the app is suspended. */
export const fetchInBackground: typeof fetch = async (input, init = {}) => {
    const url = String(input);
    if (init.method === 'PUT' && init.body instanceof Uint8Array) return put(url, init, init.body);
    if (init.method === 'GET' && url.endsWith(BLOB_PATHS.chunk)) return get(url, init);
    return fetch(url, init);
};

function taskOptions({ headers, signal }: RequestInit): {
    sessionType: 'background';
    headers: Record<string, string>;
    signal: AbortSignal | undefined;
} {
    return { sessionType: 'background', headers: headers as Record<string, string>, signal: signal ?? undefined };
}

/** The session sends only from a file, and receives only into one. */
async function withScratchFile<Result>(work: (file: File) => Promise<Result>): Promise<Result> {
    const file = new File(privateFolder('requests'), randomUUID());
    try {
        return await work(file);
    } finally {
        removeIfPresent(file);
    }
}

function put(url: string, init: RequestInit, bytes: Uint8Array): Promise<Response> {
    return withScratchFile(async (file) => {
        try {
            file.write(bytes);
        } catch {
            // A phone with no space left can still upload while the app is open.
            return fetch(url, init);
        }
        const { status, body } = await file.upload(url, { ...taskOptions(init), httpMethod: 'PUT' });
        return replyOf(status, async () => new TextEncoder().encode(body));
    });
}

function get(url: string, init: RequestInit): Response {
    return replyOf(200, (onProgress) =>
        withScratchFile(async (file) => {
            try {
                await File.createDownloadTask(url, file, { ...taskOptions(init), onProgress }).downloadAsync();
                return await file.bytes();
            } catch {
                // A task that fails keeps the server's reason to itself.
                return new Uint8Array(await (await fetch(url, init)).arrayBuffer());
            }
        }),
    );
}

/**
 * As much of a Response as the engine reads, since React Native's own cannot stream. Progress is passed on as empty
 * pieces, so that a slow chunk is not taken for a stalled one.
 */
function replyOf(status: number, read: (onProgress: () => void) => Promise<Uint8Array>): Response {
    const body = new ReadableStream<Uint8Array>({
        async pull(stream) {
            stream.enqueue(await read(() => stream.enqueue(new Uint8Array())));
            stream.close();
        },
    });
    return { status, body } as Response;
}
