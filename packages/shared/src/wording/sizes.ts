export const BYTES_PER_GB = 1_000_000_000;

const UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** Decimal units, rounded down, so that "50 MB free" never promises space that is not there. */
export function formatSize(bytes: number): string {
    const power = Math.max(
        UNITS.findLastIndex((_unit, index) => bytes >= 1000 ** index),
        0,
    );
    const tenths = Math.floor((Math.floor(bytes) * 10) / 1000 ** power);
    return `${tenths >= 1000 ? Math.floor(tenths / 10) : tenths / 10} ${UNITS[power]}`;
}
