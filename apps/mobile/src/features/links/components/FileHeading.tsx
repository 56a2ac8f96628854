import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fileKind } from '../../../components/fileKind';
import { IconTile } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';

/** The shared file's whole name, however long. Its children go on the line below. */
export function FileHeading({ name, children }: PropsWithChildren<{ name: string }>): ReactElement {
    return (
        <Row style={styles.heading}>
            <IconTile name={fileKind(name).icon} tone={fileKind(name).tone} size={48} />
            <View style={styles.words}>
                <Words bold>{name}</Words>
                <Row>{children}</Row>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    heading: { gap: space.md },
    words: { flex: 1, gap: space.xxs },
});
