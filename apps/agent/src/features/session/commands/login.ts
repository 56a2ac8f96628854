import { randomUUID } from 'node:crypto';
import os from 'node:os';

import { connectForCalls } from '@stowgate/client';
import {
    advanceSignIn,
    loginSchema,
    parseOrRefuse,
    Refusal,
    type Login,
    type SignInAnswer,
    type SignInState,
} from '@stowgate/shared';

import { connectAs } from '../../../services/connection';
import { readSettings, saveSettings, type Settings } from '../../../services/settings';
import { printNote, printResult } from '../../../terminal/output';
import { openAnswers, type Answers } from '../../../terminal/prompts';
import { endLogin } from '../services/endLogin';
import { passGate } from '../services/passGate';

type Whereabouts = Settings['lastTyped'];

interface LoginOptions extends Partial<Whereabouts> {
    passwordStdin?: boolean;
    code?: string;
    wait?: boolean;
}

const PASSWORD_QUESTION = {
    label: 'Password',
    secret: true,
    ifUnanswered: 'Give the password on standard input, with --password-stdin',
};

export async function login(options: LoginOptions): Promise<void> {
    const answers = openAnswers(options.passwordStdin);
    const earlier = await readSettings();
    const lastTyped = await completeWhereabouts(options, earlier?.lastTyped, answers);
    const { call, config } = await connectForCalls({ serverUrl: lastTyped.server });
    const credentials = parseOrRefuse(loginSchema, { ...lastTyped, password: await answers.ask(PASSWORD_QUESTION) });

    // Saved first, so that the PC that awaits approval is the same one at the next try.
    const settings = { fingerprint: randomUUID(), login: null, ...earlier, lastTyped };
    await saveSettings(settings);

    const device = { fingerprint: settings.fingerprint, name: os.hostname().slice(0, 100), type: 'pc' } as const;
    const attempt = (given: Login, answer: SignInAnswer): Promise<SignInState> =>
        advanceSignIn(call, device, given, answer);
    const { token, notices, recoveryCodes } = await passGate(
        { attempt, answers, waitsForApproval: options.wait ?? answers.interactive },
        await attempt(credentials, { code: options.code }),
    );
    notices.forEach(printNote);
    if (recoveryCodes.length > 0) printResult('Keep these recovery codes somewhere safe. Each works once:');
    recoveryCodes.forEach(printResult);

    const saved = { id: randomUUID(), serverUrl: lastTyped.server, config };
    const client = await connectAs(saved);
    await client.session.begin(token);
    const { sessionId } = await client.session.claims();
    await saveSettings({ ...settings, login: { ...saved, sessionId } });
    if (settings.login) {
        await client.close();
        await endLogin(settings.login);
    }
    printResult(`Signed in as ${credentials.user} at ${credentials.company}`);
}

async function completeWhereabouts(
    given: Partial<Whereabouts>,
    last: Whereabouts | undefined,
    answers: Answers,
): Promise<Whereabouts> {
    async function valueOf(option: keyof Whereabouts, label: string): Promise<string> {
        const ifUnanswered = `Give --${option}, or run "stowgate login" in a terminal`;
        const value = given[option] ?? (answers.interactive ? undefined : last?.[option]);
        if (value === undefined && !answers.interactive) throw new Refusal('invalid', ifUnanswered);
        return (value ?? (await answers.ask({ label, suggestion: last?.[option], ifUnanswered }))).trim();
    }
    return {
        server: await valueOf('server', 'Server address'),
        company: await valueOf('company', 'Company ID'),
        user: await valueOf('user', 'User ID'),
    };
}
