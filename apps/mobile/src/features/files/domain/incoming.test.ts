import { expect, test } from 'vitest';

import { clashesWith, decideClashes, looseFiles } from './incoming';

const named = (...names: string[]) => looseFiles(names.map((name) => ({ name })));
const choices = (...args: Parameters<typeof decideClashes>) => decideClashes(...args).map(({ onClash }) => onClash);

test('names clash without regard to case or composition, and only within their kind', () => {
    const present = [
        { kind: 'file', name: 'Plan.md' },
        { kind: 'file', name: 'Mühle.txt' },
        { kind: 'folder', name: 'notes' },
    ] as const;
    const clashes = clashesWith([...present], named('plan.md', 'Mühle.txt'.normalize('NFD'), 'notes', 'new.txt'));
    expect(clashes.map(({ name }) => name)).toEqual(['Plan.md', 'Mühle.txt']);
});

test('Replace touches only the names that were asked about, and keeps both of two picks with one name', () => {
    const picks = named('IMG_0042.HEIC', 'img_0042.heic', 'other.txt');
    expect(choices(picks, [{ kind: 'file', name: 'IMG_0042.HEIC' }])).toEqual(['replace', 'keepBoth', 'keepBoth']);
});

test('Replace on a folder reaches the files beneath it and no others', () => {
    const files = [['Plans'], ['Plans', '2027'], ['Other']].map((path) => ({ file: { name: 'a.txt' }, path }));
    const decided = choices({ files, folders: [] }, [{ kind: 'folder', name: 'plans' }]);
    expect(decided).toEqual(['replace', 'replace', 'keepBoth']);
});
