import { nameKeyOf, Refusal } from '@stowgate/shared';

interface Named {
    id: string;
    name: string;
}

export function requireFreeName(kind: 'group' | 'shared folder' | 'site', item: Named, existing: Named[]): void {
    const taken = existing.some(({ id, name }) => id !== item.id && nameKeyOf(name) === nameKeyOf(item.name));
    if (taken) throw new Refusal('conflict', `Another ${kind} already has that name`, { field: 'name' });
}
