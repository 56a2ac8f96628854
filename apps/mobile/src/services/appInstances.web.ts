let ownLock: Promise<string> | undefined;

/** Each tab holds a lock for as long as it lives, so the held locks are the open tabs. */
export async function appInstances(): Promise<{ own: string; others: string[] }> {
    ownLock ??= new Promise((granted, refused) => {
        const name = `tab:${crypto.randomUUID()}`;
        navigator.locks.request(name, () => new Promise(() => granted(name))).catch(refused);
    });
    const own = await ownLock;
    const { held = [] } = await navigator.locks.query();
    return { own, others: held.flatMap(({ name }) => (name && name !== own ? [name] : [])) };
}
