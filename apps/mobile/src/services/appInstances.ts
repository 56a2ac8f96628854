/** Names this running copy of the app, and those that run beside it on the same storage. A phone runs only one. */
export function appInstances(): Promise<{ own: string; others: string[] }> {
    return Promise.resolve({ own: 'app', others: [] });
}
