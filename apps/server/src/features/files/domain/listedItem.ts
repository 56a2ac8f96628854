import { listedItemSchema, type ListedItem } from '@stowgate/shared';

import { entryRefOf, type Entry } from './entry';

export function listedItemOf(entry: Entry): ListedItem {
    return listedItemSchema.parse({ ...entry, ...entryRefOf(entry) });
}
