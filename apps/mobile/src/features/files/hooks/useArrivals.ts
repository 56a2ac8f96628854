import type { FolderAddress } from '@stowgate/client';
import type { ClashChoice } from '@stowgate/shared';
import { useState } from 'react';

import { useClient } from '../../../app/state/services';
import type { Entry } from '../domain/entries';
import { clashesWith, type Incoming, type Named, type NamedEntry } from '../domain/incoming';
import { prepareArrivals, readNamesakes, type Arrival } from '../services/arrivals';

export interface ClashQuestion {
    clashes: NamedEntry[];
    /** Null calls the whole job off. */
    answer: (choice: ClashChoice | null) => void;
}

interface Arrivals {
    question: ClashQuestion | undefined;
    /** Gives null if the user calls it off. `listed` spares the look-up where the folder's content is at hand. */
    prepare: <File extends Named>(
        destination: FolderAddress,
        incoming: Incoming<File>,
        listed?: Entry[] | null,
    ) => Promise<Arrival<File>[] | null>;
}

/** What uploads and copies share before they are queued: asking about names that are taken, and making folders. */
export function useArrivals(): Arrivals {
    const client = useClient();
    const [questions, setQuestions] = useState<ClashQuestion[]>([]);

    async function ask(clashes: NamedEntry[]): Promise<ClashChoice | null> {
        const choice = await new Promise<ClashChoice | null>((answer) =>
            setQuestions((waiting) => [...waiting, { clashes, answer }]),
        );
        setQuestions((waiting) => waiting.slice(1));
        return choice;
    }

    return {
        question: questions[0],
        async prepare(destination, incoming, listed) {
            // A clash that cannot be looked up loses nothing: the server then keeps both.
            const present = listed ?? (await readNamesakes(client, destination, incoming).catch(() => []));
            const clashes = clashesWith(present, incoming);
            const choice = clashes.length > 0 ? await ask(clashes) : 'keepBoth';
            return choice && prepareArrivals(client, destination.id, incoming, choice === 'replace' ? clashes : []);
        },
    };
}
