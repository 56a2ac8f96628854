import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { Toast, type ToastContent } from '../../components/Toast';
import { requiredContext } from './requiredContext';

const SHOWN_FOR_MS = { success: 3_000, danger: 7_000 };

interface Toasts {
    success: (message: string) => void;
    failure: (message: string) => void;
}

const [ToastContext, useToasts] = requiredContext<Toasts>('Toasts');
export { useToasts };

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
    const [shown, setShown] = useState<ToastContent | null>(null);
    const [toasts] = useState<Toasts>({
        success: (message) => setShown({ message, tone: 'success' }),
        failure: (message) => setShown({ message, tone: 'danger' }),
    });

    useEffect(() => {
        if (!shown) return undefined;
        const timer = setTimeout(() => setShown(null), SHOWN_FOR_MS[shown.tone]);
        return () => clearTimeout(timer);
    }, [shown]);

    return (
        <ToastContext value={toasts}>
            {children}
            <Toast content={shown} />
        </ToastContext>
    );
}
