import { nameKeyOf, type ClashChoice, type EntryRef } from '@stowgate/shared';

export interface Named {
    name: string;
}

/** What is about to be uploaded or copied. A path holds the names of the folders on the way down to a file. */
export interface Incoming<File extends Named> {
    files: { file: File; path: string[] }[];
    /** Every folder, the empty ones too. */
    folders: string[][];
}

export type NamedEntry = Named & Pick<EntryRef, 'kind'>;

export interface DecidedFile<File> {
    file: File;
    path: string[];
    onClash: ClashChoice;
}

const clashKeyOf = ({ kind, name }: NamedEntry): string => `${kind}/${nameKeyOf(name)}`;

function topOf(path: string[], fileName: string): NamedEntry {
    const [folderName] = path;
    return folderName === undefined ? { kind: 'file', name: fileName } : { kind: 'folder', name: folderName };
}

export function looseFiles<File extends Named>(files: File[]): Incoming<File> {
    return { files: files.map((file) => ({ file, path: [] })), folders: [] };
}

/** The files and folders that land in the destination itself. */
export function topEntries({ files, folders }: Incoming<Named>): NamedEntry[] {
    return [
        ...folders.filter((path) => path.length === 1).map((path) => topOf(path, '')),
        ...files.filter(({ path }) => path.length === 0).map(({ file }) => topOf([], file.name)),
    ];
}

export function clashesWith(present: NamedEntry[], incoming: Incoming<Named>): NamedEntry[] {
    const arriving = new Set(topEntries(incoming).map(clashKeyOf));
    return present.filter((entry) => arriving.has(clashKeyOf(entry)));
}

/** Only what the user agreed to is replaced, and two incoming files of one name never replace each other. */
export function decideClashes<File extends Named>(
    { files }: Incoming<File>,
    toReplace: NamedEntry[],
): DecidedFile<File>[] {
    const agreed = new Set(toReplace.map(clashKeyOf));
    const seen = new Set<string>();
    return files.map(({ file, path }) => {
        const place = nameKeyOf([...path, file.name].join('/'));
        const replaces = agreed.has(clashKeyOf(topOf(path, file.name))) && !seen.has(place);
        seen.add(place);
        return { file, path, onClash: replaces ? 'replace' : 'keepBoth' };
    });
}
