import { localFileName, nameKeyOf } from '@stowgate/shared';

import { distinctNames } from '../../../services/distinctNames';

export interface NamedEntry {
    name: string;
    kind: 'file' | 'folder';
}

/** Names for one folder's entries on this PC. A name that is legal as it stands is never given to another entry. */
export function localNames<Entry extends { name: string }>(entries: Entry[], platform: string): [Entry, string][] {
    const wanted = ({ name }: Entry): string => localFileName(name, platform);
    return distinctNames(entries, { wanted, claim: (entry) => Number(wanted(entry) === entry.name) });
}

/** The nearest name that the server allows. */
export function wantedRemoteName({ name }: NamedEntry): string {
    return name.normalize('NFC').replace(/^\s+$|\p{Cc}/gu, '_');
}

/**
 * Names for one folder's entries on the server, which ignores case, chosen so that each entry gets the same one at
 * every run. With `matchCase`, an entry never takes the place of one that is spelt differently.
 */
export function remoteNames<Entry extends NamedEntry>(
    entries: Entry[],
    present: NamedEntry[],
    matchCase: boolean,
): [Entry, string][] {
    const holders = new Map(present.map((entry) => [nameKeyOf(entry.name), entry]));
    return distinctNames(
        entries.toSorted((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name))),
        {
            wanted: wantedRemoteName,
            claim(entry) {
                const name = wantedRemoteName(entry);
                return 2 * Number(holders.get(nameKeyOf(name))?.name === name) + Number(name === entry.name);
            },
            isBlocked(entry, name) {
                const holder = holders.get(nameKeyOf(name));
                return holder !== undefined && (holder.kind !== entry.kind || (matchCase && holder.name !== name));
            },
        },
    );
}
