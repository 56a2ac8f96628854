import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog, Dialog } from '../../../components/Dialog';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import type { PageHeaderProps } from '../../../components/PageHeader';
import type { Removal } from '../domain/removal';
import { ConsoleButton } from './ConsoleButton';

interface FormPageProps extends PageHeaderProps, PropsWithChildren {
    form: { submit: () => void; busy: boolean; failure: string | undefined; unsaved: boolean };
    submitLabel: string;
    removal?: Removal | null;
    /** More about what the removal affects. */
    removalDetail?: ReactNode;
}

/** A form that creates or edits one item, and can remove it. */
export function FormPage({
    form,
    submitLabel,
    removal,
    removalDetail,
    children,
    ...header
}: FormPageProps): ReactElement {
    const [removing, setRemoving] = useState(false);
    return (
        <Page {...header}>
            {children}
            <Notice tone="danger" message={form.failure} />
            <ConsoleButton label={submitLabel} busy={form.busy} onPress={form.submit} />
            {removal && (
                <ConsoleButton
                    label={removal.label}
                    kind="danger"
                    icon="delete-outline"
                    onPress={() => setRemoving(true)}
                />
            )}
            {removal && removing && (
                <RemovalDialog {...removal} onClose={() => setRemoving(false)}>
                    {removalDetail}
                </RemovalDialog>
            )}
            <DiscardGuard unsaved={form.unsaved && !removing} />
        </Page>
    );
}

function RemovalDialog(props: PropsWithChildren<Removal & { onClose: () => void }>): ReactElement {
    const { label, obstacle, remove, ...content } = props;
    if (obstacle) {
        return (
            <Dialog
                {...content}
                icon="delete-off-outline"
                title="This cannot be removed yet"
                consequence={obstacle}
                closeLabel="Close"
            />
        );
    }
    return (
        <ConfirmDialog
            {...content}
            icon="delete-outline"
            title={`${label}?`}
            danger
            confirmLabel="Remove"
            onConfirm={remove}
        />
    );
}
