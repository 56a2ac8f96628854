import type { Group } from '../company';
import { rightSchema, type FolderKind, type Right } from './documents';

export const RIGHT_LABELS: Record<Right, string> = { view: 'View', download: 'Download', upload: 'Upload' };

export function allows(held: Right | null, needed: Right): boolean {
    return held !== null && rightSchema.options.indexOf(held) >= rightSchema.options.indexOf(needed);
}

export function highestRight(granted: Right[]): Right | null {
    return rightSchema.options.findLast((right) => granted.includes(right)) ?? null;
}

/** Someone in no group, as every guest is, has neither of a group's permissions. */
export function mayCreateLink(group: Group | null, held: Right | null): boolean {
    return group?.canCreateLink === true && allows(held, 'download');
}

export function mayCreateFolder(group: Group | null, kind: FolderKind, held: Right | null): boolean {
    return allows(held, 'upload') && (kind === 'mybox' || group?.canCreateFolder === true);
}
