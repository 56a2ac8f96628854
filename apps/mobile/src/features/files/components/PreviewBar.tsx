import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';

export function PreviewBar({ status, children }: PropsWithChildren<{ status?: string }>): ReactElement {
    return (
        <Row style={styles.bar}>
            <Words size="label" color="secondary" numberOfLines={1} style={styles.status}>
                {status ?? 'Preview'}
            </Words>
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 0, paddingLeft: space.md, paddingRight: space.xs },
    status: { flex: 1 },
});
