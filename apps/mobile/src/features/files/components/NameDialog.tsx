import { entryNameSchema } from '@stowgate/shared';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { useSchemaForm } from '../../../app/state/useSchemaForm';
import { Dialog } from '../../../components/Dialog';
import { FormText } from '../../../components/FormFields';
import type { IconName } from '../../../components/Icon';
import { useClosing } from '../../../components/useClosing';

const nameFormSchema = z.object({ name: entryNameSchema });

function stemOf(name: string): { start: number; end: number } {
    const dot = name.lastIndexOf('.');
    return { start: 0, end: dot > 0 ? dot : name.length };
}

interface NameDialogProps {
    icon: IconName;
    title: string;
    confirmLabel: string;
    currentName?: string;
    /** Every try from one dialog has the same `requestId`. */
    onSave: (name: string, requestId: string) => Promise<unknown>;
    onClose: () => void;
}

export function NameDialog({ confirmLabel, currentName = '', onSave, ...dialog }: NameDialogProps): ReactElement {
    const [requestId] = useState(() => randomUUID());
    // Typing replaces the name and leaves its extension. Once the caret has moved, it is the user's.
    const [selection, setSelection] = useState(currentName ? stemOf(currentName) : undefined);
    const { close, fail } = useClosing(dialog.onClose);
    const { control, submit, busy, failure } = useSchemaForm(nameFormSchema, { name: currentName }, ({ name }) =>
        onSave(name, requestId).then(close, fail),
    );
    return (
        <Dialog {...dialog} onClose={close} failure={failure} action={{ label: confirmLabel, onPress: submit, busy }}>
            <FormText
                control={control}
                name="name"
                label="Name"
                autoFocus
                selection={selection}
                onSelectionChange={() => setSelection(undefined)}
                enterKeyHint="done"
                onSubmitEditing={submit}
            />
        </Dialog>
    );
}
