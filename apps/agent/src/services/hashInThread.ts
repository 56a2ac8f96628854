import { once } from 'node:events';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';

import type { Chunk } from '@stowgate/shared';

interface Task {
    bytes: Uint8Array<ArrayBuffer>;
    replyPort: MessagePort;
}

let thread: Worker | undefined;

export async function hashInThread(bytes: Uint8Array): Promise<Chunk> {
    // The agent is one file, so the thread starts from a function's text.
    thread ??= new Worker(`(${hashWhatArrives.toString()})()`, { eval: true, execArgv: [] });
    thread.unref();
    const { port1: replies, port2: replyPort } = new MessageChannel();
    thread.postMessage({ bytes, replyPort }, [bytes.buffer as ArrayBuffer, replyPort]);
    const [chunk] = (await once(replies, 'message')) as [Chunk];
    replies.close();
    return chunk;
}

/** Runs in the thread, where nothing else of this file exists. */
function hashWhatArrives(): void {
    const { createHash } = process.getBuiltinModule('node:crypto');
    process.getBuiltinModule('node:worker_threads').parentPort?.on('message', ({ bytes, replyPort }: Task) => {
        replyPort.postMessage({ bytes, digest: createHash('sha256').update(bytes).digest('hex') }, [bytes.buffer]);
    });
}
