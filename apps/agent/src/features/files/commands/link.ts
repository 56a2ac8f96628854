import { randomUUID } from 'node:crypto';

import { linkTermsSchema, Refusal } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { printResult } from '../../../terminal/output';
import { openAnswers } from '../../../terminal/prompts';
import { findEntry } from '../services/remotePaths';

const OPTION_NAMES: Record<string, string> = { maxDownloads: '--max', days: '--days', password: '--password-stdin' };
const PASSWORD_QUESTION = { label: 'Link password', secret: true, ifUnanswered: 'Standard input held no password' };

interface LinkOptions {
    max?: number;
    days?: number;
    passwordStdin?: boolean;
}

export async function link(remotePath: string, { max, days, passwordStdin }: LinkOptions): Promise<void> {
    const password = passwordStdin ? await openAnswers(true).ask(PASSWORD_QUESTION) : null;
    const terms = linkTermsSchema.safeParse({ password, maxDownloads: max, days });
    const [fault] = terms.error?.issues ?? [];
    if (fault) throw new Refusal('invalid', `${OPTION_NAMES[String(fault.path[0])]}: ${fault.message}`);

    const client = await connectSignedIn();
    const entry = await findEntry(client, remotePath);
    if (entry.kind !== 'file') throw new Refusal('invalid', `"${remotePath}" is a folder, and a link is for one file`);
    const { url } = await client.call('createLink', { ...terms.data, linkId: randomUUID(), fileId: entry.id });
    printResult(url);
}
