import { inGroupsOf, MAX_BATCH_ITEMS, type UnfinishedUpload } from '@stowgate/shared';
import { useState } from 'react';

import { useClient } from '../../../app/state/services';
import { useAnswer } from '../../../app/state/useAnswer';
import { useQueue } from '../state/transfers';

export interface UnfinishedUploads {
    uploads: UnfinishedUpload[];
    failure: string | undefined;
    refresh: () => void;
    cancel: (uploads: UnfinishedUpload[]) => Promise<void>;
}

/** The user's uploads that hold space on the server and are not in this device's queue. */
export function useUnfinishedUploads(): UnfinishedUploads {
    const client = useClient();
    const queue = useQueue();
    const [earlierPages, setEarlierPages] = useState<UnfinishedUpload[]>([]);
    const { answer, error, retry } = useAnswer('listUploads', { after: earlierPages.at(-1)?.uploadId });
    const listed = earlierPages.concat(answer?.uploads ?? []);
    if (answer?.more) setEarlierPages(listed);

    function refresh(): void {
        setEarlierPages([]);
        retry();
    }

    return {
        uploads: listed.filter(({ uploadId }) => !queue.ownsUpload(uploadId)),
        failure: error?.message,
        refresh,
        async cancel(uploads) {
            const all = uploads.map(({ uploadId }) => ({ uploadId }));
            for (const items of inGroupsOf(MAX_BATCH_ITEMS, all)) await client.call('cancelUpload', { items });
            refresh();
        },
    };
}
