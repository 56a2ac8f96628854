import AsyncStorage from '@react-native-async-storage/async-storage';
import { idSchema } from '@stowgate/shared';
import { z } from 'zod';

import { appInstances } from '../../../services/appInstances';
import { hasLocalCopy, isFinished, transferSchema, type Transfer } from '../model/transfer';

const PREFIX = 'transfers/';
// AsyncStorage holds about 5 MB in all. Transfers beyond these are stored as earlier ones finish.
const MAX_STORED = 2_500;
const MAX_STORED_HISTORY = 100;

const entrySchema = z.union([transferSchema, idSchema]);
type Entry = z.output<typeof entrySchema>;

export interface QueueContents {
    transfers: Transfer[];
    /** Uploads that were given up, whose space the server has yet to free. */
    abandonedUploadIds: string[];
}

export interface QueueStorage {
    restored: QueueContents;
    /** Writes only what has changed. */
    save(contents: QueueContents): void;
}

/** One key an entry, under its user and the running app that owns it. Those of an app that has ended are taken over. */
export async function openQueueStorage(userId: string): Promise<QueueStorage> {
    const { own, others } = await appInstances();
    const prefixOf = (instance: string): string => `${PREFIX}${userId}/${instance}/`;
    const keys = (await AsyncStorage.getAllKeys()).filter(
        (key) => key.startsWith(`${PREFIX}${userId}/`) && !others.some((other) => key.startsWith(prefixOf(other))),
    );
    const entries = (await AsyncStorage.multiGet(keys)).map(
        ([, text]) => entrySchema.safeParse(JSON.parse(text ?? 'null')).data,
    );
    let saved = new Map<string, Entry | null>(keys.map((key) => [key, null]));

    return {
        restored: {
            transfers: entries.filter((entry) => typeof entry === 'object').sort((a, b) => a.addedMs - b.addedMs),
            abandonedUploadIds: entries.filter((entry) => typeof entry === 'string'),
        },
        save({ transfers, abandonedUploadIds }) {
            const wanted = new Map<string, Entry>([
                ...worthStoring(transfers).map((transfer) => [prefixOf(own) + transfer.id, transfer] as const),
                ...abandonedUploadIds.map((uploadId) => [prefixOf(own) + uploadId, uploadId] as const),
            ]);
            const gone = [...saved.keys()].filter((key) => !wanted.has(key));
            const changed = [...wanted]
                .filter(([key, entry]) => saved.get(key) !== entry)
                .map(([key, entry]): [string, string] => [key, JSON.stringify(entry)]);
            saved = wanted;
            // A full disk costs the resuming after a restart, and must not also stop the transfers.
            if (gone.length > 0) AsyncStorage.multiRemove(gone).catch(() => undefined);
            if (changed.length > 0) AsyncStorage.multiSet(changed).catch(() => undefined);
        },
    };
}

export async function forgetQueues(): Promise<void> {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX)));
}

/** A finished download is the only way to its copy on a phone, so it outlasts the rest of the history. */
function worthStoring(transfers: Transfer[]): Transfer[] {
    const history = transfers.filter(isFinished).reverse();
    return transfers
        .filter((transfer) => !isFinished(transfer))
        .concat(history.filter((transfer, index) => index < MAX_STORED_HISTORY || hasLocalCopy(transfer)))
        .slice(0, MAX_STORED);
}
