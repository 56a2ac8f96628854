import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const placedAt = new WeakMap<Element, number>();

/** A list reuses a cell for another row where it stands in the page, whose order Tab and screen readers follow. */
export function ListCell({ index, ref, ...view }: ViewProps & { index: number; ref: RefObject<View> }): ReactElement {
    useLayoutEffect(() => {
        if (ref.current instanceof HTMLElement) place(ref.current, index);
    }, [ref, index]);
    return <View {...view} ref={ref} />;
}

function place(cell: HTMLElement, index: number): void {
    const list = cell.parentElement;
    if (!list) return;
    placedAt.set(cell, index);
    const next = [...list.children].find((other) => other !== cell && (placedAt.get(other) ?? Infinity) >= index);
    if (cell.nextElementSibling === (next ?? null)) return;
    const focused = cell.querySelector<HTMLElement>(':focus');
    list.insertBefore(cell, next ?? null);
    focused?.focus({ preventScroll: true });
}
