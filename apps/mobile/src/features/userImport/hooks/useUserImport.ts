import { IMPORT_BATCH_ROWS, inGroupsOf, localTimeZone } from '@stowgate/shared';
import { useEffect, useReducer, useRef, useState } from 'react';

import { useClient } from '../../../app/state/services';
import { useAction, type Action } from '../../../app/state/useAction';
import { pickCsv } from '../services/importFiles';
import { importReducer, type UserImport } from '../state/importState';

export interface ImportControls {
    failure: string | undefined;
    choose: Action;
    /** Carries out what is left of the plan. */
    carryOut: Action;
}

export function useUserImport(): ImportControls & { current: UserImport | null } {
    const client = useClient();
    const [current, dispatch] = useReducer(importReducer, null);
    const [failure, setFailure] = useState<string>();
    const isOpen = useRef(false);
    useEffect(() => {
        isOpen.current = true;
        return () => void (isOpen.current = false);
    }, []);

    const choose = useAction(async () => {
        setFailure(undefined);
        const file = await pickCsv();
        if (!file) return;
        const plan = await client.call('planUserImport', { csvBase64: file.csvBase64, timeZone: localTimeZone() });
        dispatch({ type: 'planned', fileName: file.fileName, plan });
    }, setFailure);

    const carryOut = useAction(async () => {
        setFailure(undefined);
        for (const rows of inGroupsOf(IMPORT_BATCH_ROWS, current?.work.slice(current.doneCount) ?? [])) {
            // Once the screen is left, nobody would see the passwords of further users.
            if (!isOpen.current) return;
            dispatch({ type: 'batchSent', rowCount: rows.length });
            await client.call('importUsers', {
                create: rows.flatMap((row) => (row.outcome === 'create' ? row.user : [])),
                update: rows.flatMap((row) => (row.outcome === 'update' ? row.edit : [])),
            });
            dispatch({ type: 'batchConfirmed' });
        }
    }, setFailure);

    return { current, failure, choose, carryOut };
}
