import { z } from 'zod';

export const MAX_NAME_BYTES = 255;

export const entryNameSchema = z
    .string()
    .normalize('NFC')
    .refine((name) => name.trim() !== '', 'Enter a name')
    .refine((name) => name !== '.' && name !== '..', 'A name cannot be "." or ".."')
    .refine((name) => !/[/\p{Cc}\p{Cs}]/u.test(name), 'A name cannot contain "/" or control characters')
    .refine(
        (name) => new TextEncoder().encode(name).length <= MAX_NAME_BYTES,
        `A name can be at most ${MAX_NAME_BYTES} bytes long`,
    );

/** Two names clash when their keys are equal. */
export function nameKeyOf(name: string): string {
    return name.normalize('NFC').toLowerCase();
}

/** Firestore sorts by bytes, so each number is led by its length to put `2` before `10`. */
export function sortKeyOf(name: string): string {
    return name
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/0*(\d+)/g, (_run, digits: string) => `${String(digits.length).padStart(3, '0')}${digits}`);
}

/** The stored fields that follow from a file's or folder's name. */
export function nameFields(name: string): { name: string; nameKey: string; sortKey: string } {
    return { name, nameKey: nameKeyOf(name), sortKey: sortKeyOf(name) };
}
