import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import type { MenuItem } from '../../../components/Sheet';
import { useFocusReturn } from '../../../components/useFocusReturn';
import { Words } from '../../../components/Words';
import { TOUCH_TARGET_PT } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import type { Selection } from '../hooks/useSelection';

export function SelectionBar({ selection, actions }: { selection: Selection; actions: MenuItem[] }): ReactElement {
    const isWide = useIsWide();
    useFocusReturn({ isModal: false });
    return (
        <Row wrap>
            <IconButton label="Stop selecting" icon="close" kind="secondary" onPress={selection.end} />
            <Words bold aria-live="polite" style={styles.count}>
                {`${selection.entries.length.toLocaleString('en')} selected`}
            </Words>
            {!selection.hasAll && (
                <Button label="Select all" kind="quiet" compact busy={selection.busy} onPress={selection.toggleAll} />
            )}
            <Row wrap style={isWide ? styles.beside : styles.below}>
                {actions.map(({ label, icon, danger, disabled, onPress }) => (
                    <Button
                        key={label}
                        {...{ label, disabled, onPress }}
                        icon={isWide ? icon : undefined}
                        kind={danger ? 'danger' : 'secondary'}
                        compact
                        grow={!isWide}
                    />
                ))}
                {actions.length === 0 && (
                    <Words size="label" color="secondary">
                        Choose files and folders below
                    </Words>
                )}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    count: { flexGrow: 1 },
    beside: { flexShrink: 1 },
    below: { width: '100%', minHeight: TOUCH_TARGET_PT },
});
