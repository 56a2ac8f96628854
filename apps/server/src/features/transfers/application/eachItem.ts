import type { RefusedItem } from '@stowgate/shared';
import pLimit from 'p-limit';

import { asRefusal } from '../../files/domain/itemResults';

const ITEMS_AT_ONCE = 32;

/** Works on many items at once, and gives their results in order. A refused item does not hold up the rest. */
export function eachItem<Item, Result>(
    items: Item[],
    work: (item: Item, position: number) => Promise<Result>,
): Promise<(Result | RefusedItem)[]> {
    return pLimit(ITEMS_AT_ONCE).map(items, (item, position) =>
        work(item, position).catch((error: unknown) => ({ refusal: asRefusal(error).details })),
    );
}
