/** Node keeps smaller buffers in a pool that others share, and they die young anyway. */
const WORTH_FREEING_BYTES = 128 * 1024;

let closedPort: MessagePort | undefined;

/**
 * Frees the whole buffer behind `bytes` now, and leaves every view of it empty. No read or write of it may still be
 * under way. Left to the collector, every eight chunks cost a pass over the whole heap, which is dearer than hashing
 * and encrypting them. Node 20 lacks `ArrayBuffer.transfer`, but what is sent through a closed port is dropped.
 */
export function releaseBytes({ buffer }: Uint8Array): void {
    if (buffer.byteLength < WORTH_FREEING_BYTES) return;
    if (!closedPort) {
        closedPort = new MessageChannel().port1;
        closedPort.close();
    }
    closedPort.postMessage(null, [buffer]);
}
