import { once } from 'node:events';
import http2, { type ServerHttp2Stream } from 'node:http2';
import type { AddressInfo } from 'node:net';

import { LOOPBACK, loopbackUrl } from '@stowgate/dev/stack/emulators';

const RESOURCE_EXHAUSTED = { 'grpc-status': '8' };

/** Stands between Node clients and the Firestore emulator, so that a test can break their listeners' streams. */
export async function startListenerLine() {
    const listening = new Map<ServerHttp2Stream, () => void>();
    const server = http2.createServer().on('session', (session) => {
        const onward = http2.connect(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
        onward.on('error', () => session.destroy());
        session.on('close', () => onward.destroy());
        session.on('stream', (caller, headers) => {
            if (onward.destroyed || onward.closed) return session.destroy();
            const replies = onward.request(headers).on('error', () => caller.destroy());
            let trailers: object = RESOURCE_EXHAUSTED;
            replies.on('trailers', (given) => (trailers = given));
            replies.on('response', (head) => {
                if (caller.destroyed) return;
                const endStream = 'grpc-status' in head;
                caller.respond(head, { endStream, waitForTrailers: !endStream });
                replies.pipe(caller);
                if (headers[':path'].endsWith('/Listen')) listening.set(caller, () => replies.unpipe().resume());
            });
            caller.on('wantTrailers', () => caller.sendTrailers({ ...trailers }));
            caller.on('error', () => undefined).on('close', () => (listening.delete(caller), replies.end()));
            caller.pipe(replies);
        });
    });
    await once(server.listen(0, LOOPBACK).unref(), 'listening');
    return {
        url: loopbackUrl((server.address() as AddressInfo).port),
        /** Ends every stream with the status after which Firestore waits longest. */
        exhaust() {
            for (const [caller, mute] of listening) {
                mute();
                caller.end();
            }
        },
    };
}
