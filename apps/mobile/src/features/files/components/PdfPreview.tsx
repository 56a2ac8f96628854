import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../../styles/tokens';
import { DOWNLOAD_INSTEAD } from '../domain/previewPlan';
import type { HostMessage, ViewerMessage } from '../pdfViewer/messages';
import { PreviewBar } from './PreviewBar';
import { ViewerFrame } from './ViewerFrame';
import type { PreviewProps, ViewerPort } from './previewTypes';

export function PdfPreview({ file, copy, children, onFailure }: PreviewProps): ReactElement {
    const port = useRef<ViewerPort>(null);
    const [position, setPosition] = useState<string>();
    const tell = (message: HostMessage): void => port.current?.postMessage(JSON.stringify(message));
    const fail = (): void => onFailure({ reason: "This PDF can't be shown here", advice: DOWNLOAD_INSTEAD });

    function hear(text: string): void {
        const message = JSON.parse(text) as ViewerMessage;
        if (message.type === 'shows') setPosition(`Page ${message.page} of ${message.pageCount}`);
        if (message.type === 'wants') {
            const { sizeBytes } = file;
            copy.readBase64(message.offset, Math.min(message.length, sizeBytes - message.offset)).then(
                (base64) => tell({ type: 'part', base64, sizeBytes }),
                fail,
            );
        }
        if (message.type !== 'failed') return;
        if (message.needsPassword) onFailure({ reason: 'This PDF has a password', advice: DOWNLOAD_INSTEAD });
        else fail();
    }

    return (
        <>
            <PreviewBar status={position} onZoom={(factor) => tell({ type: 'zoom', factor })}>
                {children}
            </PreviewBar>
            <View style={styles.pages}>
                <ViewerFrame ref={port} title={`Preview of ${file.name}`} onMessage={hear} onFailure={fail} />
                {!position && (
                    <ActivityIndicator aria-label="Loading" color={colors.brand} style={StyleSheet.absoluteFill} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    pages: { flex: 1 },
});
