import type { ByteRange } from '@stowgate/shared';
import parseRanges from 'range-parser';

/** Keeps a download's document small, whatever ranges are asked for. */
const MAX_KEPT_RANGES = 128;

/**
 * What a `Range` header asks of a file, as RFC 9110 section 14 has it. A header that is malformed, in another unit,
 * or for several separate ranges is ignored, as the RFC allows.
 */
export function requestedRange(header: string | undefined, sizeBytes: number): ByteRange | 'whole' | 'unsatisfiable' {
    const listed = /^bytes=(.*)$/i.exec(header ?? '')?.[1] ?? '';
    const specs = listed.split(',').flatMap((spec) => spec.trim() || []);
    const suffixes = specs.flatMap((spec) => /^-(\d+)$/.exec(spec)?.[1] ?? []).map(Number);
    const ranges = parseRanges(sizeBytes, `bytes=${specs.join()}`, { combine: true });
    // range-parser refuses a suffix longer than the file, where the RFC wants all of the file.
    if (ranges === -2 || suffixes.some((length) => length > sizeBytes)) return 'whole';
    if (ranges === -1) return 'unsatisfiable';
    const [range, ...others] = ranges;
    return range && others.length === 0 ? { start: range.start, end: range.end + 1 } : 'whole';
}

/** The union, in order, with touching ranges joined. */
export function withRange(ranges: ByteRange[], added: ByteRange): ByteRange[] {
    const joined: ByteRange[] = [];
    for (const { start, end } of [...ranges, added].sort((a, b) => a.start - b.start)) {
        const last = joined.at(-1);
        if (last && start <= last.end) last.end = Math.max(last.end, end);
        else if (start < end) joined.push({ start, end });
    }
    return joined.slice(0, MAX_KEPT_RANGES);
}
