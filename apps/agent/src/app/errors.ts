import { getSystemErrorMap } from 'node:util';

import type { RefusalCode } from '@stowgate/shared';

/** A laptop that has left the office network may come back to it, so that refusal passes too. */
export const PASSING_FAULTS: RefusalCode[] = ['unreachable', 'timeout', 'busy', 'store_unavailable', 'network_denied'];

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
    return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** For `catch`, where a missing file is an answer and not a fault. */
export function nullIfMissing(error: unknown): null {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
}

/** The system's own words for a failed call, such as "permission denied". */
export function systemReason(error: unknown): string | undefined {
    if (!(error instanceof Error && 'errno' in error && typeof error.errno === 'number')) return undefined;
    return getSystemErrorMap().get(error.errno)?.[1];
}

/** The one place where an error becomes a sentence. */
export function reasonOf(error: unknown): string {
    if (!(error instanceof Error)) return String(error);
    if (hasErrorCode(error, 'ENOENT') && error.message.includes('\ufffd')) return 'its name is not valid Unicode';
    return error.name === 'ExitPromptError' ? 'Cancelled' : (systemReason(error) ?? error.message);
}

/** The reason, led by the local path at fault if there is one. */
export function explain(error: unknown): string {
    return error instanceof Error && 'path' in error ? `${String(error.path)}: ${reasonOf(error)}` : reasonOf(error);
}
