import { countOf } from '@stowgate/shared';
import { useState, type ReactElement } from 'react';

import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Words } from '../../../components/Words';
import type { ImportControls } from '../hooks/useUserImport';
import { savePasswords } from '../services/importFiles';
import { usersWithGeneratedPasswords, type UserImport } from '../state/importState';

const LEAVING = {
    title: 'Leave without the passwords?',
    consequence: 'They cannot be shown again. You would have to reset each one.',
    closeLabel: 'Stay',
};

const STOPPING = {
    title: 'Stop the import?',
    consequence: 'The remaining rows are not imported, and passwords that you have not saved cannot be shown again.',
    closeLabel: 'Stay',
};

export function ImportProgress({ current, carryOut, failure }: ImportControls & { current: UserImport }): ReactElement {
    const { doneCount, work } = current;
    const users = usersWithGeneratedPasswords(current);
    const [savedCount, setSavedCount] = useState(0);
    const save = useAction(() => savePasswords(users).then(() => setSavedCount(users.length)));
    const isDone = doneCount === work.length;
    return (
        <>
            <DiscardGuard unsaved={!isDone || savedCount < users.length} wording={isDone ? LEAVING : STOPPING} />
            <Words bold role="status">
                Imported {doneCount.toLocaleString('en')} of {countOf(work.length, 'row')}
            </Words>
            <ProgressBar label="Import" fraction={doneCount / work.length} tone={isDone ? 'success' : 'brand'} />
            <Notice tone="danger" message={failure}>
                <Button label="Retry" kind="secondary" compact onPress={carryOut.run} />
            </Notice>
            {!carryOut.busy && users.length > 0 && (
                <>
                    <Notice
                        tone="warning"
                        message="These passwords are shown only now. Each must be changed at first sign-in."
                    >
                        <Button label="Save" spokenLabel="Save passwords" icon="download" compact onPress={save.run} />
                    </Notice>
                    <DataList
                        source={{ rows: users.map((user) => ({ ...user, id: user.userId })) }}
                        renderRow={({ name, loginId, password }) => (
                            <ListRow icon="key-outline" title={`${name} (${loginId})`}>
                                <Words size="label" color="accent" selectable>
                                    {password}
                                </Words>
                            </ListRow>
                        )}
                    />
                </>
            )}
        </>
    );
}
