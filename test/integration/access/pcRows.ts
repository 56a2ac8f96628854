import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { EMPLOYEES } from './actors';
import type { CallRow, Office } from './office';

const ANSWERS = {
    list: { kind: 'list', entries: [], total: 0, next: null },
    file: { kind: 'file', sizeBytes: 1, modifiedMs: 0 },
};
const OTHER_EMPLOYEES = EMPLOYEES.filter((actor) => actor !== 'owner');

/** The owner's PC, which answers whatever it is asked until the test ends. */
async function anOnlinePc({ stack, owner }: Office) {
    const relayChannel = randomUUID();
    const stopAnswering = stack.db.relayRequests.where('relayChannel', '==', relayChannel).onSnapshot(({ docs }) => {
        for (const { id, question, answer } of docs.map((request) => request.data())) {
            if (!answer) void owner.call('answerPcRequest', { requestId: id, answer: ANSWERS[question.kind] });
        }
    });
    onTestFinished(stopAnswering);
    return owner.call('registerPc', { relayChannel });
}

async function aFileRequest(office: Office) {
    return { ...(await anOnlinePc(office)), requestId: randomUUID(), path: 'C/minutes.txt' };
}

export const PC_ROWS: CallRow[] = [
    { name: 'serverTime', allowed: EMPLOYEES },
    {
        name: 'registerPc',
        allowed: EMPLOYEES,
        input: () => ({ relayChannel: randomUUID() }),
        creates: true,
        inertIds: ['relayChannel'],
    },
    {
        name: 'listPcFolder',
        allowed: ['owner'],
        input: async (office) => ({ ...(await anOnlinePc(office)), path: '' }),
    },
    { name: 'requestPcFile', allowed: ['owner'], input: aFileRequest, creates: true, inertIds: ['requestId'] },
    {
        name: 'answerPcRequest',
        allowed: ['owner'],
        async input({ stack, owner }) {
            const id = randomUUID();
            await stack.db.relayRequests.doc(id).create({
                ...{ id, userId: owner.id, deviceId: owner.deviceId, relayChannel: randomUUID() },
                question: { kind: 'list', path: '', filter: '', after: null },
                answer: null,
                createdAt: stack.clock.now(),
            });
            return { requestId: id, answer: ANSWERS.list };
        },
    },
    {
        name: 'endPcDownload',
        allowed: ['owner'],
        ignored: OTHER_EMPLOYEES,
        input: async (office) => office.owner.call('requestPcFile', await aFileRequest(office)),
        inertIds: ['blobId'],
    },
    {
        name: 'removePc',
        allowed: ['owner'],
        ignored: OTHER_EMPLOYEES,
        input: anOnlinePc,
        altersAccount: true,
        inertIds: ['deviceId'],
    },
];
