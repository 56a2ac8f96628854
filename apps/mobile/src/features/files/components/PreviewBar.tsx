import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Words } from '../../../components/Words';
import { space } from '../../../styles/tokens';

const ZOOM_STEP = 1.25;

interface PreviewBarProps extends PropsWithChildren {
    status?: string;
    onZoom?: (factor: number) => void;
}

export function PreviewBar({ status, onZoom, children }: PreviewBarProps): ReactElement {
    return (
        <Row style={styles.bar}>
            <Words size="label" color="secondary" numberOfLines={1} style={styles.status}>
                {status ?? 'Preview'}
            </Words>
            {onZoom && <IconButton label="Zoom out" icon="minus" onPress={() => onZoom(1 / ZOOM_STEP)} />}
            {onZoom && <IconButton label="Zoom in" icon="plus" onPress={() => onZoom(ZOOM_STEP)} />}
            {children}
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: { gap: 0, paddingLeft: space.md, paddingRight: space.xs },
    status: { flex: 1 },
});
