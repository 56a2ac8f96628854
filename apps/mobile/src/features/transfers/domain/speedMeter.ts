const WINDOW_MS = 15_000;
const SHORTEST_SPAN_MS = 1_000;

/** Gives the recent speed, or null until there is enough to judge by. The first reading is only the starting point. */
export function createSpeedMeter(): (bytesDone: number, atMs: number) => number | null {
    const readings: { bytesDone: number; atMs: number }[] = [];
    return (bytesDone, atMs) => {
        // A transfer that starts again is measured again.
        if (bytesDone < (readings.at(-1)?.bytesDone ?? 0)) readings.length = 0;
        readings.push({ bytesDone, atMs });
        // One reading from before the window stays, because on a slow line a chunk takes longer than the window.
        readings.splice(
            0,
            readings.findLastIndex((reading) => atMs - reading.atMs >= WINDOW_MS),
        );
        const [first] = readings;
        if (!first || atMs - first.atMs < SHORTEST_SPAN_MS || bytesDone === first.bytesDone) return null;
        return ((bytesDone - first.bytesDone) * 1000) / (atMs - first.atMs);
    };
}
