import { countOf, formatSize } from '@stowgate/shared';

export interface Tally {
    moved: number;
    movedBytes: number;
    unchanged: number;
    /** `label` is a local path. */
    failures: { label: string; reason: string }[];
}

export function emptyTally(): Tally {
    return { moved: 0, movedBytes: 0, unchanged: 0, failures: [] };
}

export function summaryOf(verb: string, { moved, movedBytes, unchanged, failures }: Tally): string {
    return [
        `${verb} ${countOf(moved, 'file')} (${formatSize(movedBytes)})`,
        unchanged > 0 && `${unchanged.toLocaleString('en')} already there`,
        failures.length > 0 && `${failures.length.toLocaleString('en')} failed`,
    ]
        .filter(Boolean)
        .join(', ');
}
