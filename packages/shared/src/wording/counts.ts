/** `countOf(1200, 'file')` is "1,200 files". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
    return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}
