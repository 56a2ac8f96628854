import { Refusal } from '@stowgate/shared';
import { expect, test } from 'vitest';

import { createSpeedMeter } from './speedMeter';
import { summarize } from './summary';
import { afterEvent, identityOf, newTransfer } from './transferEvents';
import { describePace } from './wording';

const file = { id: 'pick', name: 'a.bin', sizeBytes: 100, modifiedMs: 5 };
const request = { name: file.name, bytesTotal: 100, job: { kind: 'upload', file } };
const progressed = { type: 'progressed', bytesDone: 40, bytesTotal: 100, bytesPerSecond: 1 };
const refused = (code) => ({ type: 'refused', refusal: new Refusal(code) });
const partWayThen = (...events) =>
    [{ type: 'uploadNamed', uploadId: 'first' }, progressed, ...events].reduce(
        afterEvent,
        newTransfer('id', request, 10),
    );

test('late progress and late failures undo neither a pause nor a cancel', () => {
    expect(partWayThen({ type: 'paused' }, progressed, refused('busy')).state).toBe('paused');
    expect(partWayThen({ type: 'cancelled', atMs: 1 }, progressed, { type: 'resumed' }).state).toBe('cancelled');
});

test('a file that arrived despite a cancel is shown as done', () => {
    expect(partWayThen({ type: 'cancelled', atMs: 1 }, { type: 'finished', atMs: 2 }).state).toBe('done');
});

test('what was sent is kept through passing trouble, and given up after a lasting refusal', () => {
    expect(partWayThen(refused('store_unavailable'))).toMatchObject({ uploadId: 'first', bytesDone: 40 });
    expect(partWayThen(refused('forbidden'))).toMatchObject({ state: 'failed', uploadId: null, bytesDone: 0 });
});

test('the same file picked again goes on, and a changed one starts again', () => {
    const pickedAgain = (changes) =>
        partWayThen({ type: 'fileLost' }, { type: 'filePicked', file: { ...file, id: 'again', ...changes } });
    expect(pickedAgain({})).toMatchObject({ state: 'queued', uploadId: 'first', bytesDone: 40 });
    expect(pickedAgain({ sizeBytes: 120 })).toMatchObject({ uploadId: null, bytesDone: 0, bytesTotal: 120 });
    expect(pickedAgain({ modifiedMs: 6 })).toMatchObject({ uploadId: null, bytesDone: 0 });
    const photo = { ...file, modifiedMs: null };
    expect(identityOf({ ...photo, id: 'again' })).not.toBe(identityOf(photo));
});

test('overall progress counts what finished during the work in hand, and nothing earlier', () => {
    const transfers = [
        partWayThen({ type: 'finished', atMs: 9 }),
        partWayThen({ type: 'finished', atMs: 11 }),
        partWayThen(),
    ];
    expect(summarize(transfers)).toMatchObject({ active: 1, finished: 2, bytesDone: 140, bytesTotal: 200 });
});

test('speed leaves out what was already there, and follows a line that slows down', () => {
    const speedAt = createSpeedMeter();
    expect(speedAt(900e6, 0)).toBeNull();
    expect(speedAt(908e6, 2_000)).toBe(4e6);
    speedAt(916e6, 42_000);
    const bytesPerSecond = speedAt(924e6, 82_000);
    expect(describePace({ bytesPerSecond, bytesDone: 924e6, bytesTotal: 960e6 })).toBe('200 KB/s · 3 minutes left');
});
