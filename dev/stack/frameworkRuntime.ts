import path from 'node:path';

import { freePort, loopbackUrl } from './emulators';
import type { FunctionName } from './front';
import { ROOT_DIR } from './paths';
import { answers, startService, type Service } from './service';

export interface Instance extends Service {
    url: string;
}

interface InstanceOptions {
    /** A folder written by `bundleServer`. */
    sourceDir: string;
    stateDir: string;
    env: Record<string, string>;
    port?: number;
    signal?: AbortSignal;
}

/** One function in one process on functions-framework, as production serves it. */
export async function startInstance(name: FunctionName, options: InstanceOptions): Promise<Instance> {
    const port = options.port ?? (await freePort());
    const url = loopbackUrl(port);
    const service = await startService({
        name: `The ${name} function`,
        command: process.execPath,
        args: [path.join(ROOT_DIR, 'dev/stack/instanceMain.mjs'), options.sourceDir, name, `${port}`],
        cwd: options.sourceDir,
        env: { ...options.env, FUNCTION_TARGET: name },
        logFile: path.join(options.stateDir, `logs/${name}-${port}.log`),
        isReady: () => answers(`${url}/favicon.ico`),
        signal: options.signal,
    });
    return { ...service, url };
}
