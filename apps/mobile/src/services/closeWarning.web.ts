/** The browser asks before the tab is closed or reloaded, until the returned function is called. */
export function warnBeforeClosing(): () => void {
    const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
}
