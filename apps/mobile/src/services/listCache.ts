export interface ListStorage {
    getItem(key: string): Promise<string | null | undefined>;
    setItem(key: string, value: string): Promise<void>;
    clear(): Promise<void>;
}

/** The last rows of each list, for the Offline view. Firestore's own cache does not outlive a restart on a phone. */
export interface ListCache {
    read(userId: string, key: string): Promise<unknown[] | null>;
    /** Null forgets the list. An empty one would later be shown as the truth. */
    write(userId: string, key: string, rows: unknown[] | null): void;
    wipe(): Promise<void>;
}

const MAX_CACHED_ROWS = 1_000;

export function createListCache(storage: ListStorage): ListCache {
    return {
        read: async (userId, key) =>
            JSON.parse((await storage.getItem(`${userId}:${key}`)) ?? 'null') as unknown[] | null,
        write(userId, key, rows) {
            const kept = JSON.stringify(rows && rows.slice(0, MAX_CACHED_ROWS));
            // A full disk costs the Offline view and nothing else.
            storage.setItem(`${userId}:${key}`, kept).catch(() => undefined);
        },
        wipe: () => storage.clear(),
    };
}
