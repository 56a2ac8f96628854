import { isRefusal, type Refusal, type RefusedItem } from '@stowgate/shared';

export function orRefusal<Result>(attempt: () => Result): Result | Refusal {
    try {
        return attempt();
    } catch (error) {
        return asRefusal(error);
    }
}

/** Anything but a refusal is thrown on. */
export function asRefusal(error: unknown): Refusal {
    if (isRefusal(error)) return error;
    throw error;
}

/** Takes a batch's items in turn. `handle` must refuse an item before it writes anything for it. */
export async function resultForEach<Item, Result>(
    items: Item[],
    handle: (item: Item, position: number) => Result | Promise<Result>,
): Promise<{ results: (Result | RefusedItem)[] }> {
    const results: (Result | RefusedItem)[] = [];
    for (const [position, item] of items.entries()) {
        try {
            results.push(await handle(item, position));
        } catch (error) {
            results.push({ refusal: asRefusal(error).details });
        }
    }
    return { results };
}
