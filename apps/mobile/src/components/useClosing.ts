import { useRef } from 'react';

import { asRefusal } from '../app/state/errors';
import { useToasts } from '../app/state/toasts';

interface Closing {
    close: () => void;
    /** Passes a failure on for the dialog to show, or shows it in a toast if the dialog is gone by then. */
    fail: (error: unknown) => void;
}

/** Closing a dialog stops no work that it has begun, and the end of that work must then close no other dialog. */
export function useClosing(onClose: () => void): Closing {
    const toasts = useToasts();
    const wasClosed = useRef(false);

    function close(): void {
        if (!wasClosed.current) onClose();
        wasClosed.current = true;
    }

    function fail(error: unknown): void {
        if (!wasClosed.current) throw error;
        toasts.failure(asRefusal(error).message);
    }

    return { close, fail };
}
