import type { FolderAddress } from '@stowgate/client';

import type { PagedRows } from '../../../app/state/liveData';
import { useClient } from '../../../app/state/services';
import { useAction } from '../../../app/state/useAction';
import type { PickedFile } from '../../../services/localFileTypes';
import { pickedFiles } from '../../../services/pickedFiles';
import { useTransfers } from '../../transfers/state/transfers';
import type { Entry } from '../domain/entries';
import { looseFiles, type Incoming } from '../domain/incoming';
import { useArrivals, type ClashQuestion } from './useArrivals';

export interface Uploads {
    question: ClashQuestion | undefined;
    addPicked: (picking: Promise<PickedFile[]>) => void;
    addDropped: (reading: Promise<Incoming<PickedFile>>) => void;
}

/** Null without a folder that takes uploads. */
export function useUploads(destination: FolderAddress | null, listing: PagedRows<Entry>): Uploads | null {
    const { connectivity } = useClient();
    const transfers = useTransfers();
    const { question, prepare } = useArrivals();

    const { run } = useAction(async (folder: FolderAddress, reading: Promise<Incoming<PickedFile>>) => {
        const incoming = await reading;
        const release = (): void => incoming.files.forEach(({ file }) => pickedFiles.release(file));
        const whole = listing.loadMore ? null : listing.rows;
        try {
            const arrivals = await prepare(folder, incoming, connectivity.get() ? whole : (listing.rows ?? []));
            if (arrivals?.length) transfers.upload(arrivals);
            else release();
        } catch (error) {
            release();
            throw error;
        }
    });

    return (
        destination && {
            question,
            addPicked: (picking) => run(destination, picking.then(looseFiles)),
            addDropped: (reading) => run(destination, reading),
        }
    );
}
