import type { Client, Unsubscribe, Watcher } from '@stowgate/client';
import { inGroupsOf, MAX_IN_VALUES, userConditions, type User } from '@stowgate/shared';

export interface UsersAmong {
    companyId: string;
    field: 'id' | 'groupId';
    values: string[];
}

/** Follows the users whose field has any of the values, however many those are. */
export function watchUsersAmong(
    client: Client,
    { companyId, field, values }: UsersAmong,
    watcher: Watcher<User[]>,
): Unsubscribe {
    const groups = inGroupsOf(MAX_IN_VALUES, values);
    const answers = new Map<string[], User[]>();
    const report = (): void => void (answers.size === groups.length && watcher.next([...answers.values()].flat()));
    const stopAll = (): void => stops.forEach((stop) => stop());
    const stops = groups.map((group) =>
        client.watchQuery(
            { collection: 'users', where: [...userConditions(companyId), [field, 'in', group]] },
            {
                next(users) {
                    answers.set(group, users);
                    report();
                },
                error(refusal) {
                    stopAll();
                    watcher.error(refusal);
                },
            },
        ),
    );
    report();
    return stopAll;
}
