import { spawnSync } from 'node:child_process';
import { createHmac } from 'node:crypto';

import { PASSWORD, type Person } from './company';
import type { TestStack } from './stack';

const STEP_MS = 30_000;
const BASE_32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

/** RFC 6238, sharing nothing with the library that the server uses. */
export function rfc6238Code(secret: string, at: Date) {
    const bits = [...secret].map((letter) => BASE_32.indexOf(letter).toString(2).padStart(5, '0')).join('');
    const key = Buffer.from(bits.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
    const counter = Buffer.alloc(8);
    counter.writeBigUInt64BE(BigInt(Math.floor(at.getTime() / STEP_MS)));
    const digest = createHmac('sha1', key).update(counter).digest();
    return String((digest.readUInt32BE(digest[19] & 0xf) & 0x7fffffff) % 1_000_000).padStart(6, '0');
}

/** From `oathtool` wherever it is installed. */
export function codeAt(secret: string, at: Date) {
    const now = `--now=@${Math.floor(at.getTime() / 1000)}`;
    const oathtool = spawnSync('oathtool', ['--totp', '--base32', now, secret], { encoding: 'utf8' });
    return oathtool.error ? rfc6238Code(secret, at) : oathtool.stdout.trim();
}

/** Moves the server's clock on to a code that has not been used. */
export function nextCode(stack: TestStack, secret: string) {
    stack.clock.advance(STEP_MS);
    return codeAt(secret, stack.clock.now());
}

export async function turnOnSecondFactor(stack: TestStack, person: Person) {
    const { secret } = await person.call('beginSecondFactor', { password: PASSWORD });
    const { recoveryCodes } = await person.call('confirmSecondFactor', { code: nextCode(stack, secret) });
    return { secret, recoveryCodes, nextCode: () => nextCode(stack, secret) };
}
