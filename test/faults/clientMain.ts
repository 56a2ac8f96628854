// A client as a process of its own. It does the jobs that it is sent, and remembers nothing when it is killed.
import { createHttpBlobStore } from '@stowgate/client';
import { connect } from '@stowgate/client/live';
import { isRefusal } from '@stowgate/shared';

import { engineFor, memorySink, memorySource, TEST_PLATFORM } from '../support/files';

const { serverUrl, knownConfig, token } = JSON.parse(process.env.CLIENT_SESSION);
const client = await connect({ serverUrl, knownConfig });
await client.session.begin(token);

// One engine rides faults out. The other gives up at once, so that its jobs have to be resumed.
const engines = { patient: engineFor({ client }), hasty: engineFor({ client }, { retryDelaysMs: [] }) };
const store = createHttpBlobStore(client, TEST_PLATFORM);
const sinks = new Map<string, ReturnType<typeof memorySink>>();

const jobs = {
    call: ({ name, input }) => client.call(name, input),
    putChunk: ({ uploadId, bytes }) => store.putChunk(uploadId, 0, bytes),

    async upload({ engine, bytes, ...target }) {
        let wasRestarted = false;
        const job = { ...target, source: memorySource(bytes), onRestart: () => (wasRestarted = true) };
        return engines[engine].upload(job).finally(() => {
            if (wasRestarted) throw new Error('An unchanged file had to start again: the server kept something else');
        });
    },

    async download({ engine, ...origin }) {
        const sink = sinks.get(origin.downloadId) ?? memorySink();
        sinks.set(origin.downloadId, sink);
        await engines[engine].download(origin, sink);
        sinks.delete(origin.downloadId);
        return sink.bytes();
    },
};

process.on('disconnect', () => process.exit());
process.on('message', ({ id, kind, details }) =>
    jobs[kind](details).then(
        (result) => process.send({ id, result }),
        (error) => process.send({ id, failure: isRefusal(error) ? error.details : { message: error.message } }),
    ),
);
process.send({ isReady: true });
