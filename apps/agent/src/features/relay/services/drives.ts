import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { pcPathNames, Refusal } from '@stowgate/shared';

import { distinctNames } from '../../../services/distinctNames';
import { SETTINGS_DIR } from '../../../services/settings';
import { driveLabel, isOfferedName, isOfferedPath, type Host } from '../domain/offering';

const LINUX_DATA_MOUNT = /^\S+ (\/(?:media|run\/media|mnt|data)(?:\/\S*)?) /gm;

interface Drive {
    name: string;
    realRoot: string;
}

/** A file or folder that may be shown, by its real path. */
export interface Place {
    realPath: string;
    realRoot: string;
}

export interface Drives {
    /** Looks again, so that a drive that was just plugged in shows. */
    list(): Promise<Drive[]>;
    /** What is missing and what is withheld get one refusal, so that asking reveals nothing. */
    locate(pcPath: string): Promise<Place>;
    /** Follows links, and gives null where the result is missing or not offered. */
    descend(from: Place, names: string[]): Promise<Place | null>;
}

export function notOffered(): Refusal {
    return new Refusal('not_found', 'That item is not on the PC, or the PC does not offer it');
}

export async function openDrives(roots: string[] | undefined): Promise<Drives> {
    const realOrGiven = (folder: string): Promise<string> => realpath(folder).catch(() => folder);
    const host: Host = {
        platform: process.platform,
        homeDir: await realOrGiven(os.homedir()),
        settingsDir: await realOrGiven(SETTINGS_DIR),
    };
    const chosen = roots && (await Promise.all(roots.map((root) => driveAt(root, host))));
    let known: Drive[] = [];

    async function list(): Promise<Drive[]> {
        const found = chosen ?? [{ name: 'Home', realRoot: host.homeDir }, ...(await dataDrives(host))];
        known = distinctNames(found, { wanted: (drive) => drive.name }).map(([drive, name]) => ({ ...drive, name }));
        return known;
    }

    const descend: Drives['descend'] = async ({ realPath: start, realRoot }, names) => {
        if (!names.every((name) => isOfferedName(name, host.platform))) return null;
        const realPath = await realpath(path.join(start, ...names)).catch(() => null);
        return realPath !== null && isOfferedPath(realPath, realRoot, host) ? { realPath, realRoot } : null;
    };

    async function locate(pcPath: string): Promise<Place> {
        const [driveName, ...names] = pcPathNames(pcPath);
        const realRoot = known.find((drive) => drive.name === driveName)?.realRoot;
        const place = realRoot && (await descend({ realPath: realRoot, realRoot }, names));
        if (!place) throw notOffered();
        return place;
    }

    await list();
    return { list, locate, descend };
}

async function driveAt(folder: string, host: Host): Promise<Drive> {
    const realRoot = await realpath(folder);
    if (!(await stat(realRoot)).isDirectory()) throw new Refusal('invalid', `${folder} is not a folder`);
    if (!isOfferedPath(realRoot, realRoot, host)) throw new Refusal('invalid', `${folder} is never offered`);
    return { name: driveLabel(path.resolve(folder), host.platform), realRoot };
}

async function dataDrives(host: Host): Promise<Drive[]> {
    const candidates = await mountPoints(host.platform).catch(() => []);
    const found = await Promise.all(candidates.map((folder) => driveAt(folder, host).catch(() => [])));
    // macOS lists its system disk among the volumes.
    return found.flat().filter(({ name, realRoot }) => realRoot !== '/' && !name.startsWith('.'));
}

async function mountPoints(platform: NodeJS.Platform): Promise<string[]> {
    if (platform === 'win32') {
        const letters = [...'CDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => `${letter}:`);
        return letters.filter((drive) => drive !== (process.env.SystemDrive ?? 'C:')).map((drive) => `${drive}\\`);
    }
    if (platform === 'darwin') return (await readdir('/Volumes')).map((name) => path.join('/Volumes', name));
    const mounts = await readFile('/proc/mounts', 'utf8');
    return [
        ...new Set([...mounts.matchAll(LINUX_DATA_MOUNT)].map(([, folder = '']) => folder.replaceAll('\\040', ' '))),
    ];
}
