import { byteLength, withoutAccents, withoutCase } from './text';

/**
 * The beginnings of a word that reach these lengths are indexed, and the rest of a term is matched after reading.
 * Every key is an index entry, and those count towards the size of a commit.
 */
const KEY_BYTES = [1, 2, 3, 4, 6, 9];

/** In these scripts, which put no spaces between words, any character may start one. */
const UNSPACED =
    /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}ー\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}\p{sc=Tibt}\p{Extended_Pictographic}]/u;
const CHANGE_OF_KIND = /\p{Ll}\p{Lu}|\p{N}\P{N}|\P{N}\p{N}/u;
/** The `R` of `HRReport`, with its neighbours. */
const WORD_AFTER_CAPITALS = /^\p{Lu}\p{Lu}\p{Ll}/u;
/** A run with five or more numbers in it is a hash or the like, and has no words inside. */
const CODE = /^(\P{N}*\p{N}+(?!\p{N})){5}/u;
const LEADING_ZEROS = /^0+(?=\d)/;

function runsOf(text: string): string[] {
    return withoutAccents(text).match(/[\p{L}\p{M}\p{N}\p{Extended_Pictographic}]+/gu) ?? [];
}

function startsWord(before: string | undefined, character: string, after = ''): boolean {
    if (before === undefined) return true;
    const pair = before + character;
    return UNSPACED.test(pair) || CHANGE_OF_KIND.test(pair) || WORD_AFTER_CAPITALS.test(pair + after);
}

/** The name from each start of a word up to the next space or punctuation: `q3Plan` gives `q3plan`, `3plan`, `plan`. */
function wordsOf(name: string): string[] {
    return runsOf(name).flatMap((run) => {
        if (CODE.test(run) && !UNSPACED.test(run)) return withoutCase(run);
        const characters = [...run];
        return characters.flatMap((character, index) => {
            if (!startsWord(characters[index - 1], character, characters[index + 1])) return [];
            const word = withoutCase(characters.slice(index).join(''));
            return LEADING_ZEROS.test(word) ? [word, word.replace(LEADING_ZEROS, '')] : [word];
        });
    });
}

function beginningsOf(word: string): string[] {
    const characters = [...word];
    let [beginning, bytes] = ['', 0];
    return KEY_BYTES.flatMap((keyBytes) => {
        while (bytes < keyBytes) {
            const next = characters.shift();
            if (next === undefined) return [];
            [beginning, bytes] = [beginning + next, bytes + byteLength(next)];
        }
        return beginning;
    });
}

function termsOf(query: string): string[] {
    return runsOf(query).map(withoutCase);
}

/** Firestore has no text search, so a name is stored with the beginnings of each of its words. */
export function searchKeysOf(name: string): string[] {
    return [...new Set(wordsOf(name).flatMap(beginningsOf))];
}

/** One key for each term. A name that matches the query is stored with all of them. */
export function queryKeysOf(query: string): string[] {
    return [...new Set(termsOf(query).flatMap((term) => beginningsOf(term).slice(-1)))];
}

/** Whether every term of the query begins some word of the name. */
export function nameMatches(name: string, query: string): boolean {
    const words = wordsOf(name);
    return termsOf(query).every((term) => words.some((word) => word.startsWith(term)));
}
