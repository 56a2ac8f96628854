import type { Policy } from '../company';
import { passwordRules } from '../session';

// Read out over the phone or typed from paper, so nothing that looks like another character.
const ALPHABET = 'abcdefghijkmnpqrstuvwxyzABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const UNBIASED_BELOW = 256 - (256 % ALPHABET.length);
const BLOCK_LENGTH = 5;
const MIN_BLOCKS = 3;

/** A password such as `k7Qmx-4TbWe-r9Hzp` that meets the policy. `randomBytes` must be a secure source. */
export function generatePassword(
    { pwMinLen }: Pick<Policy, 'pwMinLen'>,
    randomBytes: (count: number) => Uint8Array,
): string {
    const blockCount = Math.max(MIN_BLOCKS, Math.ceil((pwMinLen + 1) / (BLOCK_LENGTH + 1)));
    for (;;) {
        const password = Array.from({ length: blockCount }, () => randomBlock(randomBytes)).join('-');
        if (passwordRules({ pwMinLen, pwClasses: 4 }, password).every((rule) => rule.met)) return password;
    }
}

function randomBlock(randomBytes: (count: number) => Uint8Array): string {
    for (;;) {
        const bytes = [...randomBytes(BLOCK_LENGTH)];
        if (bytes.every((byte) => byte < UNBIASED_BELOW)) {
            return bytes.map((byte) => ALPHABET[byte % ALPHABET.length]).join('');
        }
    }
}
