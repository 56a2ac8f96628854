import { VERSION_DAYS } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Dialog } from '../../../components/Dialog';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { ClashQuestion } from '../hooks/useArrivals';

const MAX_NAMES_SHOWN = 3;

export function ClashDialog({ clashes, answer }: ClashQuestion): ReactElement {
    const names = clashes.slice(0, MAX_NAMES_SHOWN).map(({ name }) => name);
    const others = clashes.length - names.length;
    const mergesFolders = clashes.some(({ kind }) => kind === 'folder');
    return (
        <Dialog
            icon="file-multiple-outline"
            title={clashes.length === 1 ? 'This name is already taken' : 'These names are already taken'}
            subject={names.join(', ') + (others > 0 ? ` and ${others} more` : '')}
            consequence={mergesFolders ? 'Folders of one name are merged. Choose for the files in them.' : undefined}
            onClose={() => answer(null)}
        >
            <Section flush>
                <ListRow
                    icon="content-copy"
                    title="Keep both"
                    detail="The new file gets a number after its name"
                    onPress={() => answer('keepBoth')}
                />
                <ListRow
                    icon="file-replace-outline"
                    tone="warning"
                    title="Replace"
                    detail={`The old content stays as an earlier version for ${VERSION_DAYS} days`}
                    onPress={() => answer('replace')}
                />
            </Section>
        </Dialog>
    );
}
