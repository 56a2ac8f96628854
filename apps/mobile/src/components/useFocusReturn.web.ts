import { useEffect, useState } from 'react';

/** Gives the focus back to what opened a Modal. The Modal looks too late, once a field of its own has taken it. */
export function useFocusReturn(): void {
    const [opener] = useState(() => document.activeElement);
    useEffect(
        () => (opener instanceof HTMLElement ? () => opener.focus({ preventScroll: true }) : undefined),
        [opener],
    );
}
