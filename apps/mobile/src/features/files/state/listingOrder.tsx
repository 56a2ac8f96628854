import { BY_NAME, type ListingOrder } from '@stowgate/client';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { requiredContext } from '../../../app/state/requiredContext';

const [OrderContext, useListingOrder] = requiredContext<[ListingOrder, (order: ListingOrder) => void]>('ListingOrder');
export { useListingOrder };

/** The order that the user chose goes with them from folder to folder. */
export function ListingOrderProvider({ children }: PropsWithChildren): ReactElement {
    return <OrderContext value={useState(BY_NAME)}>{children}</OrderContext>;
}
