import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIR = fileURLToPath(new URL('../..', import.meta.url));
export const CACHE_DIR = path.join(ROOT_DIR, '.cache');
export const RULES_FILE = path.join(ROOT_DIR, 'apps/server/firestore.rules');

export function packageBin(name: string): string {
    return path.join(ROOT_DIR, 'node_modules/.bin', name);
}

export const USUAL_STATE_DIR = '.dev';

/** npm runs scripts at the root, but a typed path starts from where it was typed. */
export function stateDirAt(typed: string): string {
    return path.resolve(process.env.INIT_CWD ?? '.', typed);
}
