/** Opens the browser's share sheet, or a new e-mail where the browser has none. */
export async function shareAddress(url: string, title: string): Promise<void> {
    if (!navigator.share) {
        location.assign(`mailto:?subject=${encodeURIComponent(title)}&body=${encodeURIComponent(url)}`);
        return;
    }
    try {
        await navigator.share({ url, title });
    } catch (error) {
        const dismissed = error instanceof DOMException && error.name === 'AbortError';
        if (!dismissed) throw error;
    }
}
