import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAction } from '../../../app/state/useAction';
import { Button } from '../../../components/Button';
import { DataList } from '../../../components/DataList';
import { EmptyState } from '../../../components/EmptyState';
import { FOLDER_KIND } from '../../../components/fileKind';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Overlay } from '../../../components/Overlay';
import { Row } from '../../../components/Row';
import { useClosing } from '../../../components/useClosing';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import { describeEntries, type Entry } from '../domain/entries';
import { useDestination } from '../hooks/useDestination';
import type { NamedFolder } from '../hooks/usePlace';
import { Breadcrumbs } from './Breadcrumbs';

const VERBS = { move: 'Move', copy: 'Copy' };

interface DestinationPickerProps {
    purpose: keyof typeof VERBS;
    entries: Entry[];
    onChoose: (destination: NamedFolder) => Promise<void>;
    onClose: () => void;
}

export function DestinationPicker({ purpose, entries, onChoose, onClose }: DestinationPickerProps): ReactElement {
    const { crumbs, folders, enter, chosen, obstacle } = useDestination(purpose, entries);
    const [failure, setFailure] = useState<string>();
    const { close, fail } = useClosing(onClose);
    const { run, busy } = useAction((destination: NamedFolder) => onChoose(destination).then(close, fail), setFailure);
    const title = `${VERBS[purpose]} ${describeEntries(entries)}`;
    return (
        <Overlay label={title} position={useIsWide() ? 'center' : 'flex-end'} onClose={close}>
            <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                style={styles.picker}
                contentContainerStyle={styles.content}
            >
                <Words role="heading" size="heading" numberOfLines={2}>
                    {title}
                </Words>
                <Breadcrumbs crumbs={crumbs} />
                <DataList
                    source={folders}
                    renderRow={(folder) => (
                        <ListRow {...FOLDER_KIND} title={folder.name} chevron onPress={() => enter(folder)} />
                    )}
                    empty={<EmptyState icon="folder-open-outline" tone="neutral" message="No folders in here" />}
                />
                <Notice tone="warning" message={obstacle} />
                <Notice tone="danger" message={busy ? undefined : failure} />
            </ScrollView>
            <Row wrap style={styles.buttons}>
                <Button label={busy ? 'Close' : 'Cancel'} kind="secondary" grow onPress={close} />
                <Button
                    label={`${VERBS[purpose]} here`}
                    grow
                    busy={busy}
                    disabled={!chosen}
                    onPress={() => chosen && run(chosen)}
                />
            </Row>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    picker: { height: 460 },
    content: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingBottom: 0 },
    buttons: { padding: space.lg, paddingTop: space.sm },
});
