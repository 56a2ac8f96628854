import type { Right, StoredFile } from '@stowgate/shared';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScrollRoom } from '../../../components/ScrollRoom';
import { FLOATING_CLEARANCE_PT, space } from '../../../styles/tokens';
import { useIsWide } from '../../../styles/useIsWide';
import { previewPlan } from '../domain/previewPlan';
import { FilePreview } from './FilePreview';

/** A file's preview, with the children beside it on a wide screen and below it on a phone. Enlarged, it stands alone. */
export function PreviewLayout(props: PropsWithChildren<{ file: StoredFile; right: Right }>): ReactElement {
    const { file, right, children } = props;
    const isWide = useIsWide();
    const [wantsRoom, setWantsRoom] = useState(false);
    const plan = previewPlan(file, right);
    const enlarged = wantsRoom && typeof plan === 'string';

    const rest = isWide ? (
        <View style={styles.side}>
            <ScrollView tabIndex={0} nestedScrollEnabled contentContainerStyle={styles.rest}>
                {children}
            </ScrollView>
        </View>
    ) : (
        <View style={styles.rest}>{children}</View>
    );
    // The preview keeps its place in the tree in every arrangement, or it would be downloaded again.
    return (
        <ScrollRoom>
            <ScrollView
                tabIndex={0}
                nestedScrollEnabled
                contentContainerStyle={[styles.content, (isWide || enlarged) && styles.fitted]}
            >
                <FilePreview {...{ file, plan, enlarged }} onToggleSize={() => setWantsRoom(!enlarged)} />
                {!enlarged && rest}
            </ScrollView>
        </ScrollRoom>
    );
}

const styles = StyleSheet.create({
    content: { rowGap: space.md, columnGap: space.lg },
    fitted: { flex: 1, flexDirection: 'row', paddingBottom: space.md },
    side: { width: 340 },
    rest: { gap: space.md, paddingBottom: FLOATING_CLEARANCE_PT },
});
