import { memo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DOWNLOAD_INSTEAD } from '../domain/previewPlan';
import { PreviewBar } from './PreviewBar';
import type { PreviewProps } from './previewTypes';

const MAX_SCALE = 8;

const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

export function ImagePreview({ file, copy, children, onFailure }: PreviewProps): ReactElement {
    const [frame, setFrame] = useState({ width: 0, height: 0 });
    const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0 });

    function adjust(factor: number, byX = 0, byY = 0): void {
        setView((view) => {
            const next = clamp(view.scale * factor, 1, MAX_SCALE);
            const within = (shift: number, side: number): number => {
                const overhang = (side * (next - 1)) / 2;
                return clamp((shift * next) / view.scale, -overhang, overhang);
            };
            return { scale: next, x: within(view.x + byX, frame.width), y: within(view.y + byY, frame.height) };
        });
    }

    // Until it is zoomed, a drag over the picture scrolls the page.
    const isZoomed = scale > 1;
    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange));
    const drag = Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY));
    const gesture = Gesture.Simultaneous(pinch.runOnJS(true), drag.runOnJS(true).enabled(isZoomed));
    return (
        <>
            <PreviewBar onZoom={adjust}>{children}</PreviewBar>
            <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
                <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
                    <View style={[styles.fill, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
                        <Picture {...{ file, copy, onFailure }} />
                    </View>
                </View>
            </GestureDetector>
        </>
    );
}

/** In a browser an Image loads again whenever it is given a new handler, as each step of a gesture would. */
const Picture = memo(function Picture({ file, copy, onFailure }: Omit<PreviewProps, 'children'>): ReactElement {
    return (
        <Image
            accessible
            accessibilityLabel={`Preview of ${file.name}`}
            source={{ uri: copy.uri() }}
            resizeMode="contain"
            // Android would otherwise decode the picture at the size of its view, and zooming would blur it.
            resizeMethod="scale"
            onError={() => onFailure({ reason: "This image can't be shown here", advice: DOWNLOAD_INSTEAD })}
            style={styles.fill}
        />
    );
});

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    fill: { flex: 1 },
});
