import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import viewerPage from '../pdfViewer/generated/viewer.html';
import type { ViewerFrameProps } from './previewTypes';

/** The page is handed over as text, under an origin that is nobody's, so it needs no access to the phone's files. */
const VIEWER_URL = 'https://pdf-viewer.invalid/';

async function readViewerPage(): Promise<{ html: string; baseUrl: string }> {
    const asset = await Asset.fromModule(viewerPage).downloadAsync();
    return { html: await new File(asset.localUri ?? asset.uri).text(), baseUrl: VIEWER_URL };
}

export function ViewerFrame({ title, ref, onMessage, onFailure }: ViewerFrameProps): ReactElement | null {
    const webView = useRef<WebView>(null);
    const [source, setSource] = useState<{ html: string }>();
    useImperativeHandle(ref, () => ({ postMessage: (text) => webView.current?.postMessage(text) }), []);
    const fail = useEffectEvent(onFailure);
    useEffect(() => void readViewerPage().then(setSource, () => fail()), []);

    if (!source) return null;
    return (
        <WebView
            ref={webView}
            accessibilityLabel={title}
            source={source}
            // An address outside this list would be opened in the system's browser instead of being refused below.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => url === VIEWER_URL || url === 'about:blank'}
            onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
            onError={onFailure}
            onRenderProcessGone={onFailure}
            onContentProcessDidTerminate={onFailure}
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            nestedScrollEnabled
            style={styles.view}
        />
    );
}

const styles = StyleSheet.create({
    view: { backgroundColor: 'transparent' },
});
