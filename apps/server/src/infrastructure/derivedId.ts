import { createHash } from 'node:crypto';

/** A version 8 UUID that is always the same for the same parts, and does not reveal them. */
export function derivedId(...parts: string[]): string {
    const hex = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18, 30)}`;
}
