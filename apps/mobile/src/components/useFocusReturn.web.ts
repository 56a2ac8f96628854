import { useEffect, useState } from 'react';

/**
 * Gives the focus back to what opened a Modal, which itself looks too late, once a field of its own has taken it.
 * Beside something that is not modal the focus may have moved on, and is given back only if it went with it.
 */
export function useFocusReturn({ isModal = true } = {}): void {
    const [opener] = useState(() => document.activeElement);
    useEffect(() => {
        if (!(opener instanceof HTMLElement)) return undefined;
        return () => {
            if (isModal || document.activeElement === document.body) opener.focus({ preventScroll: true });
        };
    }, [opener, isModal]);
}
