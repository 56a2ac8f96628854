import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/** A splash can lie over a screen that has already arrived, and drops the focus when it goes. */
const shownScreens = new Set<() => void>();

function isFocusLost(): boolean {
    const focused = document.activeElement;
    return !focused || focused === document.body || getComputedStyle(focused).visibility === 'hidden';
}

/** Takes the focus that the last screen has dropped: to where it was when this one was left, or else to its title. */
export function useArrival(_title: string, isShown: boolean): Ref<View> {
    const ref = useRef<View>(null);
    const leftAt = useRef<EventTarget>(null);
    useEffect(() => {
        const screen: unknown = ref.current;
        if (!isShown || !(screen instanceof HTMLElement)) return undefined;
        const title = screen.querySelector('h1');
        title?.setAttribute('tabindex', '-1');
        function takeLostFocus(): void {
            for (const target of [leftAt.current, title]) {
                if (target instanceof HTMLElement && isFocusLost()) target.focus({ preventScroll: true });
            }
        }
        takeLostFocus();
        shownScreens.add(takeLostFocus);
        const note = ({ target }: FocusEvent): void => void (leftAt.current = target);
        screen.addEventListener('focusin', note);
        return () => {
            screen.removeEventListener('focusin', note);
            shownScreens.delete(takeLostFocus);
            for (const offerFocus of shownScreens) offerFocus();
        };
    }, [isShown]);
    return ref;
}
