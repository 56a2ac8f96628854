import { useState } from 'react';

import type { LiveRows } from '../../../app/state/liveRows';
import { searched } from '../domain/lists';
import { useDeviceRequests, type DeviceRequest } from './useDeviceRequests';

interface DeviceRequestsPageModel {
    requests: LiveRows<DeviceRequest & { checked: boolean }>;
    waitingCount: number;
    search: string;
    setSearch: (search: string) => void;
    /** Only rows on show count, so a decision never covers a device that the search hides. */
    selectedIds: string[];
    allSelected: boolean;
    toggle: (id: string) => void;
    toggleAll: () => void;
}

export function useDeviceRequestsPage(): DeviceRequestsPageModel {
    const { rows: waiting, ...source } = useDeviceRequests();
    const [search, setSearch] = useState('');
    const [ticks, setTicks] = useState<Record<string, boolean>>({});
    const rows = searched(waiting ?? [], search, ({ name, owner }) => `${name} ${owner}`).map((request) => ({
        ...request,
        checked: ticks[request.id] === true,
    }));
    const selectedIds = rows.flatMap(({ id, checked }) => (checked ? id : []));
    const allSelected = rows.length > 0 && selectedIds.length === rows.length;
    return {
        requests: { ...source, rows: waiting && rows },
        waitingCount: waiting?.length ?? 0,
        search,
        setSearch,
        selectedIds,
        allSelected,
        toggle: (id) => setTicks((current) => ({ ...current, [id]: !current[id] })),
        toggleAll: () => setTicks(Object.fromEntries(rows.map(({ id }) => [id, !allSelected]))),
    };
}
