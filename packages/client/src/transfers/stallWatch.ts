import { unlessStopped, waitUnlessStopped } from '@stowgate/shared';

import type { Connectivity } from '../connectivity';

const LOOK_EVERY_MS = 15_000;
const SILENCE_MS = 60_000;
/** A full line may starve one probe. */
const FAILED_PROBES = 3;
/** At this pace a chunk takes the hour that a request may last. */
const SLOWEST_MS_PER_BYTE = 0.43;
const SLOWDOWN_ALLOWED = 10;
const MEASURABLE_BYTES = 1_000_000;

interface RequestWatch {
    /** The reply has begun, or more of it has come. */
    heard(): void;
    end(): void;
}

/**
 * Tells a stalled request from a slow one. A reply shows its progress, so a minute's silence is a stall. `fetch` shows
 * nothing of a body being sent, so that may take ten times as long as the last one did; where no pace is known, as
 * after a stall, it may take as long as the server answers probes.
 */
export function createStallWatch(connectivity: Connectivity): (sentBytes: number, giveUp: () => void) => RequestWatch {
    let allowedMsPerByte = SLOWEST_MS_PER_BYTE;

    return (sentBytes, giveUp) => {
        const startedAt = Date.now();
        const sendingMs = sentBytes * allowedMsPerByte;
        const watching = new AbortController();
        let isSending = true;
        // Counted in looks, not by the clock, so that time asleep or in the background is not held against a request.
        let silentMs = 0;
        let failedProbes = 0;

        async function watch(): Promise<void> {
            while (silentMs <= SILENCE_MS + (isSending ? sendingMs : 0) && failedProbes < FAILED_PROBES) {
                await waitUnlessStopped(LOOK_EVERY_MS, watching.signal);
                silentMs += LOOK_EVERY_MS;
                if (silentMs === LOOK_EVERY_MS) continue;
                await unlessStopped(connectivity.check(), watching.signal);
                failedProbes = connectivity.get() ? 0 : failedProbes + 1;
            }
            allowedMsPerByte = SLOWEST_MS_PER_BYTE;
            giveUp();
        }
        watch().catch(() => undefined);

        return {
            heard() {
                if (isSending && sentBytes >= MEASURABLE_BYTES) {
                    allowedMsPerByte = (SLOWDOWN_ALLOWED * (Date.now() - startedAt)) / sentBytes;
                }
                isSending = false;
                silentMs = 0;
                failedProbes = 0;
            },
            end: () => watching.abort(),
        };
    };
}
