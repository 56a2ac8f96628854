import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { colors, radius, space } from '../../../styles/tokens';
import { readDroppedTree } from '../services/droppedTree';
import type { DropZoneProps } from './dropZoneTypes';

const DRAG_EVENTS = ['dragenter', 'dragover', 'dragleave', 'drop'] as const;

/** Takes a drop anywhere in the window: one that missed would make the browser leave the app to open the file. */
export function DropZone({ folderName, onDrop }: DropZoneProps): ReactElement | null {
    const isFocused = useIsFocused();
    const [hovering, setHovering] = useState(false);
    const lastEntered = useRef<EventTarget>(null);

    const follow = useEffectEvent((event: DragEvent) => {
        const { type, target, dataTransfer } = event;
        if (!dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        dataTransfer.dropEffect = onDrop ? 'copy' : 'none';
        if (type === 'dragenter') lastEntered.current = target;
        if (type === 'drop') onDrop?.(readDroppedTree(dataTransfer.items));
        // Inside the window the next element is entered before the last is left.
        setHovering(type === 'dragleave' ? target !== lastEntered.current : type !== 'drop');
    });

    useEffect(() => {
        if (!isFocused) return undefined;
        const leaving = new AbortController();
        for (const type of DRAG_EVENTS) {
            window.addEventListener(type, (event) => follow(event), { signal: leaving.signal });
        }
        return () => leaving.abort();
    }, [isFocused]);

    if (!hovering || !onDrop) return null;
    return (
        <View style={styles.zone}>
            <EmptyState icon="tray-arrow-up" message="Drop to upload" detail={`Into ${folderName}`} />
        </View>
    );
}

const styles = StyleSheet.create({
    zone: {
        position: 'absolute',
        top: 0,
        bottom: space.md,
        left: space.sm,
        right: space.sm,
        justifyContent: 'center',
        borderRadius: radius.lg,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: colors.brand,
        backgroundColor: `${colors.inset}F2`,
        pointerEvents: 'none',
    },
});
