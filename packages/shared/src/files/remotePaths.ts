import { Refusal } from '../core';

/** The first name of a path. */
export const AREAS = { myBox: 'My Box', shared: 'Shared' };

export function outsideAnyRoot(): Refusal {
    return new Refusal('invalid', `A remote path starts with "/${AREAS.myBox}" or "/${AREAS.shared}/<name>"`);
}
