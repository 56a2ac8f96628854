import { z } from 'zod';

import { MAX_NAME_BYTES } from './limits';
import { searchKeysOf } from './search';
import { byteLength, withoutAccents, withoutCase } from './text';

const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;

export const entryNameSchema = z
    .string()
    .normalize('NFC')
    .refine((name) => name.trim() !== '', 'Enter a name')
    .refine((name) => name !== '.' && name !== '..', 'A name cannot be "." or ".."')
    .refine((name) => !/[/\p{Cc}\p{Cs}]/u.test(name), 'A name cannot contain "/" or control characters')
    .refine((name) => byteLength(name) <= MAX_NAME_BYTES, `A name can be at most ${MAX_NAME_BYTES} bytes long`);

/** Two names clash when their keys are equal. */
export function nameKeyOf(name: string): string {
    return withoutCase(name.normalize('NFD')).normalize('NFC');
}

/** Firestore sorts by bytes, so each number is led by its length to put `2` before `10`. */
export function sortKeyOf(name: string): string {
    return withoutCase(withoutAccents(name)).replace(
        /0*(\d+)/g,
        (_run, digits: string) => `${String(digits.length).padStart(3, '0')}${digits}`,
    );
}

/** The stored fields that follow from a file's or folder's name. */
export function nameFields(name: string): { name: string; nameKey: string; sortKey: string; searchKeys: string[] } {
    return { name, nameKey: nameKeyOf(name), sortKey: sortKeyOf(name), searchKeys: searchKeysOf(name) };
}

/** `a.txt` and `a (2).txt` both become `a (3).txt` for 3. A year in brackets is part of the name, and stays. */
export function numberedName(name: string, copy: number): string {
    const [stem, extension] = splitExtension(name);
    return fitName(stem.replace(/(.) \([1-9]\d?\)$/u, '$1'), ` (${copy})${extension}`);
}

/**
 * The name under which a file or folder can be saved, where `platform` is Node's or React Native's word for it.
 * Phones get Windows' rules, because their memory cards have them. Two names can have the same local name.
 */
export function localFileName(name: string, platform: string): string {
    const anywhere = name.replace(/[/\p{Cc}]/gu, '_').replace(/^\.{0,2}$/, '_');
    if (platform === 'linux' || platform === 'darwin') return anywhere;
    const legal = anywhere.replace(/[<>:"\\|?*]/g, '_');
    const fitted = fitName(...splitExtension(WINDOWS_DEVICE.test(legal) ? `_${legal}` : legal));
    return fitted.replace(/[. ]$/, '_');
}

function splitExtension(name: string): [stem: string, extension: string] {
    const extension = /.((?:\.tar)?\.[^.\s]{1,16})$/iu.exec(name)?.[1] ?? '';
    return [name.slice(0, name.length - extension.length), extension];
}

/** Shortens the stem, by whole characters, until the name is within the limit. */
function fitName(stem: string, ending: string): string {
    const characters = [...stem].slice(0, MAX_NAME_BYTES);
    while (byteLength(characters.join('') + ending) > MAX_NAME_BYTES) characters.pop();
    return characters.join('') + ending;
}
