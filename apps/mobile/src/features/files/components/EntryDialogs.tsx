import { TRASH_DAYS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/Dialog';
import { describeEntries } from '../domain/entries';
import type { EntryActions } from '../hooks/useEntryActions';
import { ClashDialog } from './ClashDialog';
import { DestinationPicker } from './DestinationPicker';
import { NameDialog } from './NameDialog';

/** Whatever an action has to ask before it goes ahead. */
export function EntryDialogs({ actions }: { actions: EntryActions }): ReactElement | null {
    const { question, clashQuestion, dismiss } = actions;
    if (!question) return clashQuestion ? <ClashDialog {...clashQuestion} /> : null;

    if (question.type === 'rename') {
        return (
            <NameDialog
                icon="pencil-outline"
                title={`Rename ${question.entry.kind}`}
                confirmLabel="Rename"
                currentName={question.entry.name}
                onSave={(name) => actions.rename(question.entry, name)}
                onClose={dismiss}
            />
        );
    }

    const { type, entries } = question;
    if (type === 'delete') {
        return (
            <ConfirmDialog
                icon="trash-can-outline"
                title="Move to Trash?"
                subject={describeEntries(entries)}
                consequence={`What is in Trash can be restored for ${TRASH_DAYS} days. Links to it stop working.`}
                danger
                confirmLabel="Delete"
                onConfirm={() => actions.trash(entries)}
                onClose={dismiss}
            />
        );
    }

    return (
        <DestinationPicker
            purpose={type}
            entries={entries}
            onChoose={async (destination) => actions[type](entries, destination)}
            onClose={dismiss}
        />
    );
}
