import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';

import { Refusal, type Chunk } from '@stowgate/shared';

import { reasonOf } from '../app/errors';
import { printNote } from '../terminal/output';

interface Task {
    bytes: Uint8Array<ArrayBuffer>;
    replyPort: MessagePort;
}

let thread: Worker | undefined;

export function hashInThread(bytes: Uint8Array): Promise<Chunk> {
    const { port1: replies, port2: replyPort } = new MessageChannel();
    return new Promise<Chunk>((resolve, reject) => {
        replies.once('message', resolve);
        // A thread that dies closes the port of every task that it had or was about to get.
        replies.once('close', () => reject(new Refusal('internal', 'The thread that works out checksums stopped')));
        (thread ??= startThread()).postMessage({ bytes, replyPort }, [bytes.buffer as ArrayBuffer, replyPort]);
    }).finally(() => replies.close());
}

function startThread(): Worker {
    // The agent is one file, so the thread starts from a function's text.
    const started = new Worker(`(${hashWhatArrives.toString()})()`, { eval: true, execArgv: [] });
    started.on('error', (error) => printNote(`A checksum failed: ${reasonOf(error)}`));
    started.on('exit', () => (thread = undefined)).unref();
    return started;
}

/** Runs in the thread, where nothing else of this file exists. */
function hashWhatArrives(): void {
    const { createHash } = process.getBuiltinModule('node:crypto');
    process.getBuiltinModule('node:worker_threads').parentPort?.on('message', ({ bytes, replyPort }: Task) => {
        replyPort.postMessage({ bytes, digest: createHash('sha256').update(bytes).digest('hex') }, [bytes.buffer]);
    });
}
