import { expect, test } from 'vitest';

import type { Caller } from '../../../api/caller';
import { eachItem } from './eachItem';

const callerIn = (id: string): Caller => ({ session: { id } }) as Caller;

test("a session's batch waits for its own earlier one, and for nobody else's", async () => {
    const done: string[] = [];
    const note = async (name: string): Promise<number> => done.push(name);
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => (release = resolve));

    const held = eachItem(callerIn('busy'), Array.from({ length: 200 }), () => released);
    const behind = eachItem(callerIn('busy'), ['behind'], note);
    await eachItem(callerIn('other'), ['other'], note);
    release();
    await Promise.all([held, behind]);
    expect(done).toEqual(['other', 'behind']);
});
