import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import viewerPage from '../pdfViewer/generated/viewer.html';
import type { ViewerFrameProps } from './previewTypes';

/** The sandbox gives the page an origin of its own, so a hostile PDF is out of reach of the session and its storage. */
export function ViewerFrame({ title, ref, onMessage }: ViewerFrameProps): ReactElement {
    const frame = useRef<HTMLIFrameElement>(null);
    useImperativeHandle(
        ref,
        () => ({ postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
        [],
    );

    const hear = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
        if (source === frame.current?.contentWindow && typeof data === 'string') onMessage(data);
    });
    useEffect(() => {
        const leaving = new AbortController();
        window.addEventListener('message', (event) => hear(event), { signal: leaving.signal });
        return () => leaving.abort();
    }, []);

    return (
        <iframe ref={frame} title={title} sandbox="allow-scripts" src={Asset.fromModule(viewerPage).uri} style={FILL} />
    );
}

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0, colorScheme: 'light' } as const;
