import { BY_NAME, type ListingOrder } from '@stowgate/client';
import type { StoredFile } from '@stowgate/shared';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { requiredContext } from '../../../app/state/requiredContext';

/** What goes with the user from screen to screen. */
interface Browsing {
    order: ListingOrder;
    setOrder: (order: ListingOrder) => void;
    /** As its list knew it, so that File Detail shows at once, and offline. */
    openedFile: StoredFile | null;
    setOpenedFile: (file: StoredFile) => void;
}

const [BrowsingContext, useBrowsing] = requiredContext<Browsing>('Browsing');
export { useBrowsing };

export function BrowsingProvider({ children }: PropsWithChildren): ReactElement {
    const [order, setOrder] = useState(BY_NAME);
    const [openedFile, setOpenedFile] = useState<StoredFile | null>(null);
    const browsing = useMemo(() => ({ order, setOrder, openedFile, setOpenedFile }), [order, openedFile]);
    return <BrowsingContext value={browsing}>{children}</BrowsingContext>;
}
