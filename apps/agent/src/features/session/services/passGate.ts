import { setTimeout as sleep } from 'node:timers/promises';

import {
    DEVICE_POLL_MS,
    historyRule,
    isRefusal,
    passwordRules,
    Refusal,
    type Login,
    type SignInAnswer,
    type SignInState,
} from '@stowgate/shared';

import { explain } from '../../../app/errors';
import { printNote } from '../../../terminal/output';
import type { Answers } from '../../../terminal/prompts';

type InPhase<Phase> = Extract<SignInState, { phase: Phase }>;
type Waiting = Exclude<SignInState, InPhase<'admitted' | 'credentials'>>;

interface Gate {
    attempt: (login: Login, answer: SignInAnswer) => Promise<SignInState>;
    answers: Answers;
    waitsForApproval: boolean;
}

const CODE_QUESTION = {
    label: 'Code from your authenticator app',
    ifUnanswered: 'A code from your authenticator app is needed. Give it with --code',
};

/** Answers whatever the sign-in gate asks for next, until it admits or refuses. */
export async function passGate(gate: Gate, first: SignInState): Promise<InPhase<'admitted'>> {
    let state = first;
    let introduced: Waiting['phase'] | undefined;
    while (state.phase !== 'admitted') {
        if (state.phase === 'credentials') throw state.refusal ?? new Refusal('bad_password');
        if (state.phase !== introduced) introductionTo(state).forEach(printNote);
        introduced = state.phase;
        const answer = await answerTo(state, gate);
        try {
            state = await gate.attempt(state.login, answer);
        } catch (error) {
            const isMistyped = gate.answers.interactive && isRefusal(error, 'bad_code', 'weak_password', 'invalid');
            const isMissedPoll = introduced === 'device' && isRefusal(error, 'unreachable', 'timeout');
            if (!isMistyped && !isMissedPoll) throw error;
            printNote(explain(error));
        }
    }
    return state;
}

function introductionTo(state: Waiting): string[] {
    switch (state.phase) {
        case 'code':
            return [];
        case 'device':
            return state.deviceState === 'pending'
                ? [`"${state.deviceName}" is waiting for an administrator's approval`]
                : [];
        case 'newPassword': {
            const rules = [...passwordRules(state.policy, '').map(({ text }) => text), historyRule(state.policy)];
            return [state.reason, ...rules.map((rule) => `  - ${rule}`)];
        }
        case 'setUp':
            return [state.reason, `Add this key to your authenticator app: ${state.key.secret}`];
    }
}

async function answerTo(state: Waiting, { answers, waitsForApproval }: Gate): Promise<SignInAnswer> {
    if (state.phase === 'newPassword') return { newPassword: await askNewPassword(answers) };
    if (state.phase !== 'device') return { code: await answers.ask(CODE_QUESTION) };

    if (state.deviceState === 'rejected') throw new Refusal('device_denied', 'An administrator has rejected this PC');
    if (!waitsForApproval) {
        throw new Refusal('device_denied', 'This PC is not approved yet. Sign in again once it is, or add --wait');
    }
    await sleep(DEVICE_POLL_MS);
    return {};
}

async function askNewPassword(answers: Answers): Promise<string> {
    const question = { secret: true, ifUnanswered: 'Give the new password on the next line of standard input' };
    for (;;) {
        const chosen = await answers.ask({ ...question, label: 'New password' });
        if (!answers.interactive || chosen === (await answers.ask({ ...question, label: 'New password again' }))) {
            return chosen;
        }
        printNote('The two passwords differ');
    }
}
