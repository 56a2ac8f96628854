import type { QuerySpec } from '@stowgate/client';
import {
    countOf,
    historyFilterSchema,
    historyQuery,
    type DocumentOf,
    type HistoryFilter,
    type HistoryName,
} from '@stowgate/shared';
import { useState } from 'react';

import { useAppNavigation, useParams } from '../../../app/navigation/hooks';
import { useAccount } from '../../../app/state/account';
import { usePagedQuery, type PagedRows } from '../../../app/state/liveData';
import { useClient } from '../../../app/state/services';
import { useToasts } from '../../../app/state/toasts';
import { useAction, type Action } from '../../../app/state/useAction';
import { exportHistory } from '../services/exportHistory';

export interface History<Name extends HistoryName> {
    name: Name;
    filter: HistoryFilter;
    narrow: (change: HistoryFilter) => void;
    source: PagedRows<DocumentOf<Name>>;
    exporting: Action & { rowCount: number };
}

/** The filter lives in the screen's address, so a view can be reloaded or sent to another admin. */
export function useHistory<Name extends HistoryName>(name: Name): History<Name> {
    const client = useClient();
    const toasts = useToasts();
    const navigation = useAppNavigation();
    const { company } = useAccount();
    const filter = historyFilterSchema.catch({}).parse(useParams() ?? {});
    const source = usePagedQuery(historyQuery(name, company.id, filter) as QuerySpec<Name>);
    const [rowCount, setRowCount] = useState(0);
    const exporting = useAction(async () => {
        setRowCount(0);
        toasts.success(`Exported ${countOf(await exportHistory(client, name, filter, setRowCount), 'row')}`);
    });
    return { name, filter, source, narrow: navigation.setParams, exporting: { ...exporting, rowCount } };
}
