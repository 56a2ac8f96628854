import type { IncomingMessage } from 'node:http';

import { fromUnixTime, isFuture } from 'date-fns';
import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import QuickLRU from 'quick-lru';

const TOKENS_REMEMBERED = 1_000;

/** Gives a plain HTTP request's ID token, verified, for `checkCaller`. A good signature stays good until it expires. */
export function bearerTokenReader(auth: Auth): (request: IncomingMessage) => Promise<DecodedIdToken | undefined> {
    const verified = new QuickLRU<string, DecodedIdToken>({ maxSize: TOKENS_REMEMBERED });
    return async ({ headers }) => {
        const idToken = /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
        const known = verified.get(idToken);
        if (known && isFuture(fromUnixTime(known.exp))) return known;
        const token = await auth.verifyIdToken(idToken).catch(() => undefined);
        if (token) verified.set(idToken, token);
        return token;
    };
}
