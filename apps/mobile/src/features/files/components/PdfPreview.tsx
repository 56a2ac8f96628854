import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '../../../styles/tokens';
import { DOWNLOAD_INSTEAD } from '../domain/previewPlan';
import type { HostMessage, ViewerMessage } from '../pdfViewer/messages';
import { PreviewBar } from './PreviewBar';
import { ViewerFrame } from './ViewerFrame';
import type { PreviewProps, ViewerPort } from './previewTypes';

interface PdfPreviewProps extends Omit<PreviewProps, 'copy'> {
    /** Undefined while it downloads, which is when the viewer starts up, behind `progress`. */
    copy: PreviewProps['copy'] | undefined;
    progress: ReactNode;
}

export function PdfPreview({ file, copy, progress, children, onFailure }: PdfPreviewProps): ReactElement {
    const port = useRef<ViewerPort>(null);
    const [position, setPosition] = useState<string>();
    const wanted = useRef<{ offset: number; length: number }[]>([]);
    const tell = (message: HostMessage): void => port.current?.postMessage(JSON.stringify(message));
    const fail = (): void => onFailure({ reason: "This PDF can't be shown here", advice: DOWNLOAD_INSTEAD });

    function sendWanted(): void {
        if (!copy) return;
        const { sizeBytes } = file;
        for (const { offset, length } of wanted.current.splice(0)) {
            copy.readBase64(offset, Math.min(length, sizeBytes - offset)).then(
                (base64) => tell({ type: 'part', base64, sizeBytes }),
                fail,
            );
        }
    }
    const onCopy = useEffectEvent(sendWanted);
    useEffect(() => onCopy(), [copy]);

    function hear(text: string): void {
        const message = JSON.parse(text) as ViewerMessage;
        if (message.type === 'shows') setPosition(`Page ${message.page} of ${message.pageCount}`);
        if (message.type === 'wants') {
            wanted.current.push(message);
            sendWanted();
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
                {!copy && <View style={[StyleSheet.absoluteFill, styles.cover]}>{progress}</View>}
                {copy && !position && (
                    <ActivityIndicator aria-label="Loading" color={colors.brand} style={StyleSheet.absoluteFill} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    pages: { flex: 1 },
    cover: { justifyContent: 'center', backgroundColor: colors.inset },
});
