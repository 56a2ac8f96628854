import { useEffect, useState } from 'react';

/** The time, kept fresh, for whatever changes by the clock alone: an expiry, a PC's silence. */
export function useNow(everyMs: number): Date {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        const timer = setInterval(() => setNow(new Date()), everyMs);
        return () => clearInterval(timer);
    }, [everyMs]);
    return now;
}
