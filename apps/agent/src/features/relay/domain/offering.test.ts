import path from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { driveLabel, isOfferedName, isOfferedPath } from './offering';

const WINDOWS = { platform: 'win32', homeDir: 'C:\\Users\\ann', settingsDir: 'D:\\Tools\\Stowgate' } as const;
const MAC = { platform: 'darwin', homeDir: '/Users/ann', settingsDir: '/Users/ann/agent' } as const;

test.each([
    '..',
    '..\\Windows',
    'C:',
    'C:\\Windows',
    '\\\\server\\share',
    'notes.txt:stream',
    'AppData.',
    'AppData ',
    'APPDATA',
    'ntuser.dat.LOG1',
    '$RECYCLE.BIN',
    'System Volume Information',
    'NUL',
    'com1.txt',
    '',
])('Windows is never asked for %j', (name) => {
    expect(isOfferedName(name, 'win32')).toBe(false);
});

test('a name that only Windows forbids is offered elsewhere', () => {
    expect(['a:b', 'a\\b', 'Acme Inc.', 'aux'].every((name) => isOfferedName(name, 'linux'))).toBe(true);
});

test.each([
    ['D:\\Plans\\a.txt', 'D:\\', true],
    ['D:\\', 'D:\\', true],
    ['E:\\Plans', 'D:\\', false],
    ['C:\\Users\\ann\\Documents', 'C:\\Users\\ann', true],
    ['C:\\Users\\anna\\Documents', 'C:\\Users\\ann', false],
    ['C:\\Users\\ann\\AppData\\Local', 'C:\\Users\\ann', false],
    ['D:\\tools\\STOWGATE\\settings.json', 'D:\\', false],
    ['\\\\nas\\team\\a.txt', '\\\\nas\\team\\', true],
    ['\\\\nas\\other\\a.txt', '\\\\nas\\team\\', false],
])('on Windows, %s under %s is offered: %s', (realPath, root, offered) => {
    expect(isOfferedPath(realPath, root, WINDOWS)).toBe(offered);
});

test.each([
    ['/Users/ann/library/Keychains', false],
    ['/Users/ann/Books/Library', true],
    ['/Users/ann/agent/settings.json', false],
    ['/Users/ann/agents', true],
])('on a Mac, %s is offered: %s', (realPath, offered) => {
    expect(isOfferedPath(realPath, MAC.homeDir, MAC)).toBe(offered);
});

test.each([
    ['D:\\', 'win32', 'D:'],
    ['D:\\Projects', 'win32', 'Projects'],
    ['\\\\nas\\team\\', 'win32', 'team'],
    ['/', 'linux', 'Computer'],
] as const)('the drive %s on %s is shown as %s', (folder, platform, label) => {
    expect(driveLabel(folder, platform)).toBe(label);
});

test.each([
    [WINDOWS, path.win32],
    [MAC, path.posix],
])('each offered name goes exactly one level down from its root (%#)', ({ platform, homeDir }, paths) => {
    const name = fc.string({ unit: fc.constantFrom(...'abC./\\: \0é', '..', 'C:'), maxLength: 4 });
    fc.assert(
        fc.property(fc.array(name), (asked) => {
            const names = asked.filter((candidate) => isOfferedName(candidate, platform));
            expect(paths.resolve(homeDir, ...names)).toBe([homeDir, ...names].join(paths.sep));
        }),
        { seed: 7, numRuns: 1000 },
    );
});
