import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAction } from '../../../app/state/useAction';
import type { RowSelection } from '../../../components/tableLayout';
import { useBackButton } from '../../../components/useBackButton';
import type { Entry } from '../domain/entries';
import type { Listing } from './useEntries';

export interface Selection extends RowSelection<Entry> {
    entries: Entry[];
    /** While the rest of a long list is being read for Select all. */
    busy: boolean;
    begin: () => void;
    end: () => void;
}

export function useSelection({ rows, readAll }: Listing): Selection {
    const [chosen, setChosen] = useState<ReadonlyMap<string, Entry> | null>(null);
    const active = chosen !== null;
    const has = ({ id }: Entry): boolean => chosen?.has(id) ?? false;
    const hasAll = rows !== null && rows.length > 0 && rows.every(has);
    const end = useCallback(() => setChosen(null), []);

    const selectAll = useAction(async () => {
        const all = await readAll();
        setChosen(new Map(all.map((entry) => [entry.id, entry])));
    });

    function toggle(entry: Entry): void {
        const next = new Map(chosen);
        if (!next.delete(entry.id)) next.set(entry.id, entry);
        setChosen(next.size > 0 ? next : null);
    }

    const isFocused = useIsFocused();
    useBackButton(active && isFocused ? end : null);

    return {
        active,
        entries: [...(chosen?.values() ?? [])],
        hasAll,
        busy: selectAll.busy,
        has,
        begin: () => setChosen(new Map()),
        toggle,
        toggleAll: hasAll ? end : selectAll.run,
        end,
    };
}
