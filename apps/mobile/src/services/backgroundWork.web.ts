/** A page cannot work once it is closed, so the browser asks first, until the returned function is called. */
export function keepWorking(): () => void {
    const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
}

/** A browser has no place for this outside the page. */
export function showWorkProgress(): void {}
