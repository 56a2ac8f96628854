import type { Refusal, StoredFile } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { asRefusal } from '../../../app/state/errors';
import { useOnline } from '../../../app/state/services';
import { extensionOf } from '../../../components/fileKind';
import { useTransfers } from '../../transfers/state/transfers';
import { previewCopies } from '../services/previewCopies';
import type { PreviewCopy } from '../services/previewCopyTypes';

interface Fetching {
    copy?: PreviewCopy;
    error?: Refusal;
    fraction?: number;
}

/** Downloads a file for its preview, and removes the copy when the preview closes. */
export function usePreviewCopy(file: StoredFile): Fetching & { awaitsNetwork: boolean; retry: () => void } {
    const { engine } = useTransfers();
    const online = useOnline();
    const [downloadId] = useState(() => randomUUID());
    const [attempt, setAttempt] = useState(0);
    const [fetching, setFetching] = useState<Fetching>({});
    const awaitsNetwork = !online && !fetching.copy;

    const start = useEffectEvent((): (() => void) => {
        const copy = previewCopies.create(extensionOf(file.name));
        const leaving = new AbortController();
        const { signal } = leaving;
        const report = (state: Fetching): void => void (signal.aborted || setFetching(state));
        const onProgress = (done: number, total: number): void => report({ fraction: done / total });
        const settled = engine.download({ downloadId, fileId: file.id }, copy.sink, { signal, onProgress }).then(
            () => report({ copy }),
            (error: unknown) => report({ error: asRefusal(error) }),
        );
        return () => {
            leaving.abort();
            settled.then(copy.remove).catch(asRefusal);
        };
    });
    useEffect(() => (awaitsNetwork ? undefined : start()), [awaitsNetwork, attempt]);

    function retry(): void {
        setFetching({});
        setAttempt(attempt + 1);
    }

    return { ...fetching, awaitsNetwork, retry };
}
