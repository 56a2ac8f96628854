import { newDevice } from '../../support/company';
import type { TestStack } from '../../support/stack';

export function attemptsAt(stack: TestStack) {
    /** One try at the gate, from a new device unless one is given. `outcome` is the refusal's code, or `success`. */
    async function attempt({ login }, { from = '', headers = {}, ...changes }: Record<string, unknown> = {}) {
        const call = changes.newPassword ? 'changeExpiredPassword' : 'signIn';
        const reply = await stack.post(call, { ...login, device: newDevice(), ...changes }, { from, headers });
        return { ...reply, outcome: reply.refusal?.code ?? (reply.result.token && 'success') };
    }

    const rowsWhere = async (collection: string, field: string, value: string) =>
        (await stack.db[collection].where(field, '==', value).get()).docs
            .map((row) => row.data())
            .sort((a, b) => (a.at ?? a.createdAt) - (b.at ?? b.createdAt));

    return {
        attempt,
        outcome: async (...args: Parameters<typeof attempt>) => (await attempt(...args)).outcome,
        rowsWhere,
        /** How the rules answer a read with this token, with no client in between to renew a lease. */
        async rulesStatus(idToken: string, path: string) {
            const { firestoreUrl, projectId } = stack.settings;
            const url = `${firestoreUrl}/v1/projects/${projectId}/databases/(default)/documents/${path}`;
            return (await fetch(url, { headers: { authorization: `Bearer ${idToken}` } })).status;
        },
        loginsOf: ({ id }) => rowsWhere('loginEvents', 'userId', id),
        devicesOf: ({ id }) => rowsWhere('devices', 'userId', id),
        actionsBy: async ({ id }) => (await rowsWhere('auditEvents', 'actorId', id)).map((row) => row.action),
    };
}

export const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, index) => work(index)));

export const tally = (outcomes: string[]) =>
    outcomes.reduce((counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }), {});
