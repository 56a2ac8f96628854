import { calls, type CallName } from '@stowgate/shared';
import { WriteBatch } from 'firebase-admin/firestore';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { startTestStack } from '../../support/stack';
import { ACCOUNT_ROWS } from './accountRows';
import { ACTORS, type Actor } from './actors';
import { ADMIN_ROWS } from './adminRows';
import { FILE_ROWS } from './fileRows';
import { callerOf, newOffice, type Caller, type CallRow, type Office } from './office';
import { PC_ROWS } from './pcRows';

const ROWS = [...ACCOUNT_ROWS, ...ADMIN_ROWS, ...FILE_ROWS, ...PC_ROWS];
const SHUT_OUT_AS = { lockedUser: 'locked', revokedDevice: 'device_denied', signedOut: 'signed_out' };
const NOT_THEIRS = expect.stringMatching(/^(forbidden|not_found)$/);

const stack = await startTestStack();
afterAll(stack.stop);
const ours = await newOffice(stack, 'Northwind');
const theirs = await newOffice(stack, 'Contoso');

const join = async (loginId: string, form = {}) => callerOf(stack, await ours.company.addUser(loginId, form));
const [colleague, groupMember, guest, lockedUser, revokedDevice] = await Promise.all([
    join('colleague'),
    join('member', { groupId: ours.teamId }),
    join('guest', { role: 'guest' }),
    join('locked', { role: 'admin', groupId: ours.teamId }),
    join('revoked', { role: 'admin', groupId: ours.teamId }),
]);
await ours.company.addSharedFolder(
    ours.name,
    [
        [ours.owner, 'upload'],
        [ours.teamId, 'upload'],
        [guest, 'download'],
    ],
    ours.sharedId,
);
// The status alone: the emulator turns away a disabled account's token by itself, which production does not.
await stack.db.users.doc(lockedUser.id).update({ status: 'locked' });
await ours.admin.call('decideDevices', { deviceIds: [revokedDevice.deviceId], decision: 'rejected' });

const callers: Record<Actor, Caller> = {
    ...{ owner: ours.owner, colleague, groupMember, guest, admin: ours.admin },
    ...{ otherAdmin: theirs.admin, lockedUser, revokedDevice, signedOut: { ...colleague, idToken: '' } },
};

const inputOf = async (row: CallRow, office: Office, caller: Caller) => (await row.input?.(office, caller)) ?? {};

/** The outcome is `answered`, or the code with which the call, or the one item of its batch, was refused. */
async function send(name: CallName, { idToken }: Caller, input: object) {
    const { status, result, refusal } = await stack.post(name, input, { idToken });
    const code = (refusal ?? result?.results?.[0]?.refusal)?.code;
    return { outcome: code ?? (status === 200 ? 'answered' : status), reply: JSON.stringify([result, refusal]) };
}

/** Every write of the Admin SDK, in a transaction or alone, goes through a WriteBatch. A failed one writes nothing. */
async function watchingWrites<Result>(work: () => Promise<Result>) {
    const spies = (['create', 'set', 'update', 'delete'] as const).map((write) =>
        vi.spyOn(WriteBatch.prototype, write),
    );
    const commit = vi.spyOn(WriteBatch.prototype, 'commit');
    try {
        const result = await work();
        const failed = commit.mock.contexts.filter(
            (_batch, nth) => commit.mock.settledResults[nth].type === 'rejected',
        );
        const writes = spies.flatMap(({ mock }) =>
            mock.calls.filter((_call, nth) => !failed.includes(mock.contexts[nth])),
        );
        return { result, written: writes.map(([ref]) => ref.path) };
    } finally {
        for (const spy of [...spies, commit]) spy.mockRestore();
    }
}

test('every callable has a row', () => {
    expect(new Set(ROWS.map(({ name }) => name))).toEqual(new Set(Object.keys(calls)));
});

test('the watch on writes sees those of a call', async () => {
    const { written } = await watchingWrites(() => ours.admin.call('setPolicy', { idleMinutes: 30 }));
    expect(written).toContain(`companies/${ours.company.id}`);
});

describe('who may call', () => {
    test.each(ROWS.map((row) => [`${row.name} ${row.about ?? ''}`.trim(), row] as const))('%s', async (_title, row) => {
        const [first] = row.allowed;
        const firstInput = await inputOf(row, ours, callers[first]);

        async function expectRefused(actor: Actor) {
            const input = row.holdsLogin ? await inputOf(row, ours, callers[actor]) : firstInput;
            const { outcome, reply } = await send(row.name, callers[actor], input);
            const expected = row.ignored?.includes(actor) ? 'answered' : (SHUT_OUT_AS[actor] ?? NOT_THEIRS);
            expect.soft(outcome, actor).toEqual(expected);
            expect.soft(reply, actor).not.toContain(ours.name);
        }
        const others = ACTORS.filter((actor) => !row.allowed.includes(actor));
        const { written } = await watchingWrites(() => Promise.all(others.map(expectRefused)));
        // The gate records the attempts that it refuses.
        if (!row.holdsLogin) expect.soft(written).toEqual([]);

        for (const actor of row.allowed) {
            const caller = callers[actor];
            const input = actor === first ? firstInput : await inputOf(row, ours, caller);
            const { outcome, reply } = await send(row.name, caller, input);
            if (row.altersAccount) await caller.restoreAccount();
            expect.soft(outcome, `${actor}: ${reply}`).toBe('answered');
            if (actor === 'otherAdmin') expect.soft(reply).not.toContain(ours.name);
        }
    });
});

describe("another company's id", () => {
    /** The dotted paths of the ids in a JSON Schema, optional ones included. */
    function idFieldsIn(schema, path: string[] = []): string[] {
        if (schema.format === 'uuid') return [path.join('.')];
        const children = Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) });
        return [
            ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((choice) => idFieldsIn(choice, path)),
            ...children.flatMap(([key, child]) => idFieldsIn(child, [...path, key])),
        ];
    }
    const valueAt = (input: object, path: string[]) => path.reduce((value, key) => value?.[key], input);

    const idFields = Object.entries(calls).flatMap(([name, { input }]) =>
        idFieldsIn(input.toJSONSchema({ io: 'input', unrepresentable: 'any' })).map((field) => [name, field]),
    );

    /** A valid call of ours, with that one field taken from the same call of theirs. */
    async function withTheirId(name: string, path: string[]) {
        for (const row of ROWS.filter((candidate) => candidate.name === name)) {
            const actor = row.allowed.includes('admin') ? 'admin' : 'owner';
            const model = await inputOf(row, theirs, theirs[actor]);
            const theirId = valueAt(model, path);
            if (!theirId) continue;
            if (row.creates) await theirs[actor].call(row.name, model);
            const input = await inputOf(row, ours, ours[actor]);
            valueAt(input, path.slice(0, -1))[path.at(-1)] = theirId;
            return { row, caller: ours[actor], input, theirId };
        }
        throw new Error(`No row of ${name} fills in ${path.join('.')}`);
    }

    test('is tried in nested, optional and nullable fields too', () => {
        const tried = idFields.map((pair) => pair.join(' '));
        expect(tried).toEqual(expect.arrayContaining(['requestDownload items.0.versionId', 'updateUser groupId']));
    });

    test.each(idFields)('reaches nothing in %s, as %s', async (name, field) => {
        const { row, caller, input, theirId } = await withTheirId(name, field.split('.'));
        const { result, written } = await watchingWrites(() => send(row.name, caller, input));
        expect(result.reply).not.toContain(theirs.name);
        if (row.inertIds?.includes(field)) {
            const documents = await Promise.all(written.map((path) => stack.db.firestore.doc(path).get()));
            expect(result.outcome).toBe('answered');
            expect(written.join()).not.toContain(theirId);
            expect(documents.map((document) => document.get('companyId'))).not.toContain(theirs.company.id);
        } else {
            expect(result.outcome).toMatch(/^(forbidden|not_found|conflict)$/);
            expect(written).toEqual([]);
        }
    });
});
