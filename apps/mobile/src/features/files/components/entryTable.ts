import { StyleSheet } from 'react-native';

import { space, TOUCH_TARGET_PT } from '../../../styles/tokens';

/** The columns of a wide screen, shared by the rows and their head so that they line up. */
export const entryTable = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
    name: { flex: 3, minWidth: 0 },
    size: { width: 72 },
    modified: { width: 140 },
    extra: { flex: 1, minWidth: 88 },
    actions: { minWidth: TOUCH_TARGET_PT, alignItems: 'flex-end' },
});
