import type { Unsubscribe } from './observable';

/** Listens to at most `limit` rows, from the one that follows `after`. */
type WatchSpan<Row> = (limit: number, after: Row | undefined, next: (rows: Row[]) => void) => Unsubscribe;

interface SpannedList<Row> {
    watchSpan: WatchSpan<Row>;
    spanRows: number;
    limit: number;
    after?: Row;
}

/** One live list out of a chain of listeners. Each begins where the last ends, and begins again when that moves. */
export function watchInSpans<Row>(list: SpannedList<Row>, next: (rows: Row[]) => void): Unsubscribe {
    const { watchSpan, spanRows, limit, after } = list;
    let head: Row[] = [];
    let tail: Row[] | undefined = [];
    let boundary: Row | undefined;
    let stopTail: Unsubscribe | undefined;

    function report(rowsAfter: Row[] | undefined): void {
        tail = rowsAfter;
        if (tail) next([...head, ...tail]);
    }

    const stop = watchSpan(Math.min(limit, spanRows), after, (rows) => {
        head = rows;
        const last = limit > spanRows ? rows[spanRows - 1] : undefined;
        if (last === boundary) return report(tail);
        boundary = last;
        stopTail?.();
        stopTail =
            last === undefined ? undefined : watchInSpans({ ...list, limit: limit - spanRows, after: last }, report);
        report(last === undefined ? [] : undefined);
    });
    return () => {
        stop();
        stopTail?.();
    };
}
