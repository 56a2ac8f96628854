import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { passwordRules } from '../session';
import { generatePassword } from './generatePassword';

test.each([8, 17, 18, 64])('generated passwords differ, and meet the strictest policy of length %d', (pwMinLen) => {
    const passwords = Array.from({ length: 200 }, () => generatePassword({ pwMinLen }, randomBytes));
    expect(new Set(passwords).size).toBe(200);
    const rules = passwords.flatMap((password) => passwordRules({ pwMinLen, pwClasses: 4 }, password));
    expect(rules.filter((rule) => !rule.met)).toEqual([]);
});
