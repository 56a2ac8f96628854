import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import type { FolderBrowser } from '../hooks/useFolderBrowser';
import { Breadcrumbs } from './Breadcrumbs';
import { QuotaBar } from './QuotaBar';
import { RightPill } from './RightPill';
import { SelectionBar } from './SelectionBar';

/** The rest are for one entry, and stay in its menu. */
const BULK_ACTIONS = ['download', 'move', 'copy', 'delete'];

/** In the header on a wide screen, and under it on a phone. */
export function AddButtons({ browser }: { browser: FolderBrowser }): ReactElement | null {
    const grow = !useIsWide();
    if (!browser.uploads) return null;
    return (
        <Row wrap={grow}>
            <Button label="Upload" icon="tray-arrow-up" compact grow={grow} onPress={browser.startUpload} />
            {browser.mayAddFolder && (
                <Button
                    label="New Folder"
                    icon="folder-plus-outline"
                    kind="secondary"
                    compact
                    grow={grow}
                    disabled={!browser.online}
                    onPress={() => browser.showSheet('newFolder')}
                />
            )}
        </Row>
    );
}

export function FolderToolbar({ browser }: { browser: FolderBrowser }): ReactElement {
    const { root, selection, actions, uploads, online, showSheet } = browser;
    const isWide = useIsWide();
    const quota = root?.kind === 'mybox' && <QuotaBar />;
    const limit = root && !uploads && <RightPill right={root.right} />;
    const offered = actions.offeredFor(selection.entries).filter(({ id }) => BULK_ACTIONS.includes(id));

    const wideTools = (
        <>
            {limit}
            {quota}
            {uploads && (
                <Button label="Trash" icon="trash-can-outline" kind="quiet" compact onPress={browser.openTrash} />
            )}
        </>
    );
    const phoneTools = (
        <>
            <IconButton label="Sort" icon="sort" disabled={!online} onPress={() => showSheet('sort')} />
            {browser.maySelect && <IconButton label="More" icon="dots-horizontal" onPress={() => showSheet('more')} />}
        </>
    );
    return (
        <>
            {!isWide && quota}
            {!isWide && limit && <Row>{limit}</Row>}
            {selection.active && browser.maySelect ? (
                <SelectionBar selection={selection} actions={offered} />
            ) : (
                <>
                    {!isWide && <AddButtons browser={browser} />}
                    <Row style={isWide ? styles.roomy : styles.tight}>
                        <View style={styles.trail}>
                            <Breadcrumbs crumbs={browser.crumbs} />
                        </View>
                        {isWide ? wideTools : phoneTools}
                    </Row>
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    roomy: { gap: space.md },
    // Lines the last button up with those of the rows.
    tight: { gap: 0, marginRight: -space.sm },
    trail: { flex: 1, paddingRight: space.sm },
});
