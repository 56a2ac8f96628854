export type Unsubscribe = () => void;

/** A value that tells of its changes, in the shape that React's `useSyncExternalStore` takes. */
export interface Observable<Value> {
    get: () => Value;
    subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservable<Value>(initial: Value): Observable<Value> & { set: (value: Value) => void } {
    const listeners = new Set<(value: Value) => void>();
    let current = initial;
    return {
        get: () => current,
        set(value) {
            if (value === current) return;
            current = value;
            for (const listener of [...listeners]) listener(value);
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
