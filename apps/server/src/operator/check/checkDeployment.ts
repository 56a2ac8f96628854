import type { ServerParts } from '../../parts';
import { checkAddress } from './checkAddress';
import { checkIndexes } from './checkIndexes';
import { checkLargeLink } from './checkLargeLink';
import { checkSignIn } from './checkSignIn';
import { checkStore } from './checkStore';
import { LiveService } from './liveService';

interface Outcome {
    name: string;
    passed: boolean;
    detail: string;
}

export async function* checkDeployment(parts: ServerParts, serverUrl: string): AsyncIterable<Outcome> {
    yield await outcomeOf('Indexes', checkIndexes(parts));
    yield await outcomeOf('Store', checkStore(parts));

    const service = new LiveService(serverUrl);
    const signIn = await outcomeOf('Sign-in', checkSignIn(parts, service));
    yield signIn;
    if (!signIn.passed) return;
    yield await outcomeOf('Caller address', checkAddress(service));
    yield await outcomeOf('Large link download', checkLargeLink(parts, service));
    await service.call('signOut', {});
}

function outcomeOf(name: string, check: Promise<string>): Promise<Outcome> {
    return check.then(
        (detail) => ({ name, passed: true, detail }),
        (error: unknown) => ({ name, passed: false, detail: reasonOf(error) }),
    );
}

/** `fetch` says only "fetch failed", and keeps the reason as the cause. */
function reasonOf(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    return error.cause ? `${error.message} (${reasonOf(error.cause)})` : error.message;
}
