import { createHmac, randomBytes } from 'node:crypto';

import { derivedId } from '../../../infrastructure/derivedId';

const TOKEN_BYTES = 16;

/** In hex, because chat apps drop a final `-` or `_` from an address. */
export function newToken(): string {
    return randomBytes(TOKEN_BYTES).toString('hex');
}

export function isToken(text: string): boolean {
    return text.length === TOKEN_BYTES * 2 && /^[0-9a-f]+$/.test(text);
}

/** What the database holds in a token's place. */
export function hashOfToken(token: string): string {
    return derivedId('link token', token);
}

export function hashOfPress(linkToken: string, pressToken: string): string {
    return derivedId('link press', linkToken, pressToken);
}

/** Derived, so that the second click of a double click can be given the grant that no document holds. */
export function grantTokenOf(linkToken: string, pressToken: string, serial: number): string {
    return createHmac('sha256', linkToken).update(`${pressToken}/${serial}`).digest().toString('hex', 0, TOKEN_BYTES);
}
