import { randomUUID } from 'node:crypto';

import type { CallName } from '@stowgate/shared';

import { newCompany, type Person } from '../../support/company';
import type { TestStack } from '../../support/stack';
import type { Actor } from './actors';

export type Office = Awaited<ReturnType<typeof newOffice>>;
export type Caller = Awaited<ReturnType<typeof callerOf>>;

/** One use of a callable, and for whom it works. Everyone else is refused. */
export interface CallRow {
    name: CallName;
    /** Tells two rows of one callable apart. */
    about?: string;
    allowed: readonly Actor[];
    /** Answered as if the thing were already gone, with nothing done. */
    ignored?: Actor[];
    /** Sets up what the call needs. The others send what was made for the first who is allowed. */
    input?: (office: Office, caller: Caller) => object | Promise<object>;
    /** The input says who is calling, so everyone sends their own. */
    holdsLogin?: boolean;
    /** It ends the caller's session or changes how they sign in, which is undone afterwards. */
    altersAccount?: boolean;
    /** Its ids name something only once the call has been made. */
    creates?: boolean;
    /** Id fields where another company's id is not refused, since it reaches nothing: a cursor or a retry key, say. */
    inertIds?: string[];
}

/** Keeps one ID token, as a client that ignores the end of its session would. */
export async function callerOf(stack: TestStack, person: Person) {
    const { db } = stack;
    const { id, myBoxId, login, device } = person;
    const idToken = await person.idToken();
    const { sessionId } = await person.client.session.claims();
    const session = (await db.sessions.doc(sessionId).get()).data();
    const credential = (await db.credentials.doc(id).get()).data();
    return {
        ...{ id, myBoxId, login, device, idToken, sessionId, deviceId: session.deviceId },
        async call(name: CallName, input: object) {
            const { status, result, refusal } = await stack.post(name, input, { idToken });
            if (status !== 200) throw new Error(`${name} was refused: ${refusal?.message}`);
            return result;
        },
        restoreAccount: () =>
            db.firestore
                .batch()
                .set(db.sessions.doc(sessionId), session)
                .set(db.credentials.doc(id), credential)
                .delete(db.secondFactors.doc(id))
                .update(db.users.doc(id), { hasSecondFactor: false })
                .commit(),
    };
}

/** A company with its admin, the owner and their shared folder. All that is named in it bears the company's name. */
export async function newOffice(stack: TestStack, name: string) {
    const company = await newCompany(stack, name);
    const teamId = await company.addGroup({ name: `${name} team` });
    const owner = await callerOf(stack, await company.addUser('owner', { name: `${name} owner`, groupId: teamId }));
    return {
        ...{ stack, name, company, teamId, owner },
        admin: await callerOf(stack, company.admin),
        sharedId: await company.addSharedFolder(name, [[owner, 'upload']]),
        newName: () => `${name}-${randomUUID().slice(0, 8)}`,
    };
}
