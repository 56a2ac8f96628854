import path from 'node:path';

import { localFileName } from '@stowgate/shared';

// Node cannot see Windows' hidden flag, so the usual bearers of it are named.
const HIDDEN_NAME = /^(\..*|appdata|ntuser\.dat.*|\$recycle\.bin|system volume information)$/is;

/** What the rules need to know of the PC. Its folders are real paths. */
export interface Host {
    platform: NodeJS.Platform;
    homeDir: string;
    settingsDir: string;
}

function pathsOn(platform: NodeJS.Platform): path.PlatformPath {
    return platform === 'win32' ? path.win32 : path.posix;
}

/** False for hidden names, and for any that the system would read as a path, a stream, a device or another name. */
export function isOfferedName(name: string, platform: NodeJS.Platform): boolean {
    if (name === '' || name.includes('/') || name.includes('\0') || HIDDEN_NAME.test(name)) return false;
    return platform !== 'win32' || localFileName(name, platform) === name;
}

export function isOfferedPath(realPath: string, realRoot: string, host: Host): boolean {
    const { join, sep } = pathsOn(host.platform);
    const namesBelow = (folder: string, target: string): string[] | null => {
        if (target === folder) return [];
        const prefix = folder.endsWith(sep) ? folder : folder + sep;
        return target.startsWith(prefix) ? target.slice(prefix.length).split(sep) : null;
    };
    const isWithheld = [host.settingsDir, join(host.homeDir, 'Library')].some(
        (folder) => namesBelow(folder.toLowerCase(), realPath.toLowerCase()) !== null,
    );
    const names = namesBelow(realRoot, realPath);
    return !isWithheld && names !== null && names.every((name) => isOfferedName(name, host.platform));
}

/** `D:\` is "D:", and any other folder goes by its own name. */
export function driveLabel(folder: string, platform: NodeJS.Platform): string {
    const { base, root } = pathsOn(platform).parse(folder);
    return base || (root.split(/[\\/]/).findLast(Boolean) ?? 'Computer');
}
