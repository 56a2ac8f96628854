import { nameKeyOf, numberedName } from '@stowgate/shared';

interface Naming<Item> {
    wanted: (item: Item) => string;
    /** Among items that want one name, the highest claim gets it, and then the first. */
    claim?: (item: Item) => number;
    /** Names that something outside these items holds. */
    isBlocked?: (item: Item, name: string) => boolean;
}

/** Gives each item a name that clashes with no other, numbering only those that cannot have the one they want. */
export function distinctNames<Item>(items: Item[], naming: Naming<Item>): [Item, string][] {
    const { wanted, claim = () => 0, isBlocked } = naming;
    const named = new Map<string, [Item, string]>();
    function take(item: Item, name: string): boolean {
        const isFree = !named.has(nameKeyOf(name)) && !isBlocked?.(item, name);
        if (isFree) named.set(nameKeyOf(name), [item, name]);
        return isFree;
    }

    const ranked = items.map((item) => ({ item, rank: claim(item) })).sort((a, b) => b.rank - a.rank);
    const outbid = ranked.filter(({ item }) => !take(item, wanted(item)));
    const lastCopies = new Map<string, number>();
    for (const { item } of outbid) {
        const name = wanted(item);
        let copy = lastCopies.get(nameKeyOf(name)) ?? 2;
        while (!take(item, numberedName(name, copy))) copy += 1;
        lastCopies.set(nameKeyOf(name), copy);
    }
    return [...named.values()];
}
