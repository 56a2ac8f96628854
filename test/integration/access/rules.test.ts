import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { RULES_FILE } from '@stowgate/dev/stack/paths';
import { collections } from '@stowgate/shared';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, expect, test } from 'vitest';

import { ACTORS, type Actor } from './actors';
import { HEARTBEAT, OPERATIONS, OWNERSHIP, RULE_ROWS, type RuleRow } from './ruleRows';

const [PAST, FUTURE] = [new Date('2000-01-01'), new Date('2100-01-01')];
const PEOPLE = {
    owner: { groupId: '@team' },
    colleague: { groupId: '@otherTeam' },
    groupMember: { groupId: '@team' },
    guest: { role: 'guest', accessEndsAt: FUTURE },
    admin: { role: 'admin' },
};

/** Copies of one company. Where the owner is shut out they are an admin too, so that nothing else stands in the way. */
const COMPANIES = {
    acme: {},
    rival: {},
    locked: { 'users/@owner': { role: 'admin', status: 'locked' } },
    revoked: { 'users/@owner': { role: 'admin' }, 'sessions/@ownerSession': { endedBy: 'device_revoked' } },
    changed: {
        'companies/@company': { networkEnforce: true },
        'users/@owner': { role: 'guest', groupId: null, accessEndsAt: FUTURE },
        'users/@guest': { accessEndsAt: PAST },
        'sessions/@groupMemberSession': { leaseUntil: PAST },
    },
};

setLogLevel('silent');
const rules = await readFile(RULES_FILE, 'utf8');
const projectId = `demo-${randomBytes(6).toString('hex')}`;
const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
afterAll(() => environment.clearFirestore().finally(() => environment.cleanup()));

const idIn = (company: string, value) => (typeof value === 'string' ? value.replaceAll('@', `${company}-`) : value);
const fieldsIn = (company: string, fields: object) =>
    Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, idIn(company, value)]));

function fieldsOf({ collection, fields }: RuleRow) {
    const owned = Object.entries(OWNERSHIP).filter(([field]) => field in collections[collection].shape);
    return { ...Object.fromEntries(owned), ...fields };
}

function documentsOfACompany() {
    const documents = Object.fromEntries(RULE_ROWS.map((row) => [`${row.collection}/${row.id}`, fieldsOf(row)]));
    const user = { companyId: '@company', role: 'user', status: 'active', groupId: null, accessEndsAt: null };
    const session = { companyId: '@company', endedBy: null, leaseUntil: FUTURE };
    for (const [name, profile] of Object.entries(PEOPLE)) {
        documents[`users/@${name}`] = { ...user, myBoxId: `@${name}Box`, ...profile };
        documents[`sessions/@${name}Session`] = { ...session, userId: `@${name}`, deviceId: `@${name}Device` };
    }
    documents['sessions/@phoneSession'] = { ...session, userId: '@owner', deviceId: '@phone' };
    return documents;
}

await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = db.batch();
    for (const [company, changes] of Object.entries(COMPANIES)) {
        for (const [path, fields] of Object.entries(documentsOfACompany())) {
            const ref = db.doc(idIn(company, path));
            batch.set(ref, { id: ref.id, ...fieldsIn(company, { ...fields, ...changes[path] }) });
        }
    }
    await batch.commit();
});

/** Every token says `admin`, as a demoted admin's does. */
function signedIn(company: string, person: string, claims = {}) {
    const usual = { companyId: '@company', sessionId: `@${person}Session`, role: 'admin' };
    const token = fieldsIn(company, { ...usual, ...claims });
    return environment.authenticatedContext(idIn(company, `@${person}`), token).firestore();
}

/** Each actor, and the company whose documents they try. */
const clients: Record<Actor, [ReturnType<typeof signedIn>, string]> = {
    owner: [signedIn('acme', 'owner'), 'acme'],
    colleague: [signedIn('acme', 'colleague'), 'acme'],
    groupMember: [signedIn('acme', 'groupMember'), 'acme'],
    guest: [signedIn('acme', 'guest'), 'acme'],
    admin: [signedIn('acme', 'admin'), 'acme'],
    otherAdmin: [signedIn('rival', 'admin'), 'acme'],
    lockedUser: [signedIn('locked', 'owner'), 'locked'],
    revokedDevice: [signedIn('revoked', 'owner'), 'revoked'],
    signedOut: [environment.unauthenticatedContext().firestore(), 'acme'],
};

function isAllowed(request: Promise<unknown>) {
    return request.then(
        () => true,
        (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );
}

function attempt(actor: Actor, operation: (typeof OPERATIONS)[number] | 'listAll', row: RuleRow) {
    const [db, company] = clients[actor];
    const all = db.collection(row.collection);
    const ref = all.doc(idIn(company, row.id));
    const fields = fieldsIn(company, fieldsOf(row));
    // If any query may list the document, this one may.
    const narrowest = Object.entries(fields).reduce((query, [field, value]) => query.where(field, '==', value), all);
    const requests = {
        read: () => ref.get({ source: 'server' }),
        list: () => narrowest.get({ source: 'server' }),
        listAll: () => all.get({ source: 'server' }),
        create: () => all.doc(randomUUID()).set(fields),
        update: () => ref.update(row.change ?? { id: ref.id }),
        delete: () => ref.delete(),
    };
    return isAllowed(requests[operation]());
}

test('every collection, and every match in the rules, has a row', () => {
    const matched = [...rules.matchAll(/match \/([^/\s]+)/g)].map(([, name]) => name);
    const known = new Set([...Object.keys(collections), ...matched.filter((name) => name !== 'databases')]);
    expect(new Set(RULE_ROWS.map(({ collection }) => collection))).toEqual(known);
});

test.each(RULE_ROWS)('$collection $id', async (row) => {
    for (const operation of [...OPERATIONS, 'listAll'] as const) {
        const answers = await Promise.all(ACTORS.map((actor) => attempt(actor, operation, row)));
        const allowed = ACTORS.filter((_actor, column) => answers[column]);
        expect.soft(allowed, operation).toEqual(row[operation] ?? []);
    }
});

test("a PC writes only its own heartbeat, at the server's time, and only it reads what it is asked", async () => {
    const path = 'pcSessions/acme-ownerDevice';
    const [pc] = clients.owner;
    for (const extra of [{ userId: 'acme-colleague' }, { name: 'Mine' }, { online: 'yes' }, { lastSeenAt: FUTURE }]) {
        expect(await isAllowed(pc.doc(path).update({ ...HEARTBEAT, ...extra }))).toBe(false);
    }
    const phone = signedIn('acme', 'owner', { sessionId: '@phoneSession' });
    expect(await isAllowed(phone.doc(path).get())).toBe(true);
    expect(await isAllowed(phone.doc(path).update(HEARTBEAT))).toBe(false);
    expect(await isAllowed(phone.doc('relayRequests/acme-request').get())).toBe(false);
});

test.each([
    ['an employee made a guest keeps a folder granted by name', 'changed', 'owner', {}, 'files/@inShared', true],
    ['an employee made a guest loses their My Box', 'changed', 'owner', {}, 'files/@inMyBox', false],
    ['a guest past their end date is refused', 'changed', 'guest', {}, 'files/@inShared', false],
    ['a lapsed lease is refused under enforcement', 'changed', 'groupMember', {}, 'files/@inShared', false],
    ['a token with no session is refused', 'acme', 'owner', { sessionId: undefined }, 'files/@inMyBox', false],
    ["another's session is refused", 'acme', 'owner', { sessionId: '@adminSession' }, 'files/@inMyBox', false],
    ["another company's id is refused", 'rival', 'admin', { companyId: 'acme-company' }, 'users/acme-owner', false],
])('%s', async (_title, company, person, claims, path, expected) => {
    expect(await isAllowed(signedIn(company, person, claims).doc(idIn(company, path)).get())).toBe(expected);
});
