import { formatDateTime, formatSize } from '@stowgate/shared';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileKind, FOLDER_KIND } from '../../../components/fileKind';
import { IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { colors, radius, space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import { Checkbox, type CheckboxProps } from './Checkbox';
import { entryTable } from './entryTable';

interface EntryRowProps {
    name: string;
    isFolder: boolean;
    sizeBytes?: number | null;
    modifiedAt?: Date | null;
    /** The last column, such as who uploaded it. */
    extra?: string;
    /** Takes the place of the icon that the name suggests. */
    icon?: IconName;
    /** One icon button. */
    actions?: ReactNode;
    /** A table always shows the checkbox. A phone shows it while `active`, which a long press begins. */
    selection?: CheckboxProps & { active: boolean };
    onPress?: () => void;
}

/** A file or folder: a compact row on a phone, and a line of the table under `EntryColumns` on a wide screen. */
export function EntryRow(props: EntryRowProps): ReactElement {
    const { name, isFolder, sizeBytes, modifiedAt, extra, actions, selection, onPress } = props;
    const kind = isFolder ? FOLDER_KIND : fileKind(name);
    const icon = props.icon ?? kind.icon;
    const size = isFolder || typeof sizeBytes !== 'number' ? null : formatSize(sizeBytes);
    const modified = modifiedAt && formatDateTime(modifiedAt);

    if (!useIsWide()) {
        const look = { icon, tone: kind.tone, title: name };
        const detail = [size, modified, extra].filter(Boolean).join(' · ') || undefined;
        return selection?.active ? (
            <ListRow {...look} detail={detail} checked={selection.checked} onPress={selection.onToggle} />
        ) : (
            <ListRow {...look} {...{ detail, actions, onPress }} onLongPress={selection?.onToggle} />
        );
    }

    const cells = (
        <>
            <View style={[entryTable.name, styles.name]}>
                <IconTile name={icon} tone={kind.tone} size={32} />
                <Words size="label" bold numberOfLines={2} style={styles.title}>
                    {name}
                </Words>
            </View>
            <Cell column="size" text={size ?? '—'} />
            <Cell column="modified" text={modified ?? '—'} />
            {extra !== undefined && <Cell column="extra" text={extra} />}
        </>
    );
    return (
        <View style={[entryTable.line, styles.line, selection?.checked && styles.checked]}>
            {selection && <Checkbox label={`Select ${name}`} {...selection} />}
            {onPress ? (
                <Tappable onPress={onPress} style={[entryTable.cells, styles.cells]}>
                    {cells}
                </Tappable>
            ) : (
                <View style={[entryTable.cells, styles.cells]}>{cells}</View>
            )}
            <View style={entryTable.actions}>{actions}</View>
        </View>
    );
}

function Cell({ column, text }: { column: 'size' | 'modified' | 'extra'; text: string }): ReactElement {
    return (
        <Words size="label" color="secondary" numberOfLines={2} style={entryTable[column]}>
            {text}
        </Words>
    );
}

const styles = StyleSheet.create({
    line: { marginHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.border },
    checked: { backgroundColor: colors.raised },
    cells: { minHeight: 52, borderRadius: radius.sm },
    name: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
});
