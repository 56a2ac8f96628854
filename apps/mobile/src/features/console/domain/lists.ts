import { nameMatches, sortKeyOf } from '@stowgate/shared';

export function sortedByName<Item extends { name: string }>(items: Item[]): Item[] {
    return items
        .map((item) => ({ item, key: sortKeyOf(item.name) }))
        .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
        .map(({ item }) => item);
}

export function byId<Item extends { id: string }>(items: Item[] | null): Map<string, Item> {
    return new Map(items?.map((item) => [item.id, item]));
}

export function countBy<Item>(items: Item[], keyOf: (item: Item) => string | null): (key: string) => number {
    const counts = new Map<string | null, number>();
    for (const key of items.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
    return (key) => counts.get(key) ?? 0;
}

export function searched<Item>(items: Item[], search: string, textOf: (item: Item) => string): Item[] {
    return search === '' ? items : items.filter((item) => nameMatches(textOf(item), search));
}
