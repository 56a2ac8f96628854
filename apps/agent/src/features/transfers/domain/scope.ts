import path from 'node:path';

/** The part of a local tree that a pass looks at. */
export interface Scope {
    /** Whether all that lies at and beneath the path is in it. */
    covers(localPath: string): boolean;
    /** Whether any of that is. */
    reaches(localPath: string): boolean;
}

export function scopeOf(localPaths: string[]): Scope {
    const named = new Set(localPaths);
    const onTheWay = new Set(localPaths.flatMap(withAncestors));
    const covers = (localPath: string): boolean => withAncestors(localPath).some((above) => named.has(above));
    return { covers, reaches: (localPath) => onTheWay.has(localPath) || covers(localPath) };
}

function withAncestors(localPath: string): string[] {
    const parent = path.dirname(localPath);
    return parent === localPath ? [localPath] : [localPath, ...withAncestors(parent)];
}
