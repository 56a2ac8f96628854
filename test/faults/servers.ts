import { mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { devEnvironment } from '@stowgate/dev/server/settings';
import { startInstance, type Instance } from '@stowgate/dev/stack/frameworkRuntime';
import { FUNCTION_NAMES, type FunctionName } from '@stowgate/dev/stack/front';
import { CACHE_DIR } from '@stowgate/dev/stack/paths';
import { answers } from '@stowgate/dev/stack/service';
import { bundleServer } from '@stowgate/server/scripts/bundle';

import type { TestStack } from '../support/stack';
import { SETTLED_PATH } from './orders';
import type { Report } from './report';

export type Servers = Awaited<ReturnType<typeof startServers>>;

/** Two processes for each function behind the front. One that dies is taken out of turn, and replaced. */
export async function startServers({ dir, front, settings }: TestStack, { problems }: Report) {
    const sourceDir = await mkdtemp(path.join(CACHE_DIR, 'server-'));
    await bundleServer({ index: path.join(import.meta.dirname, 'serverMain.ts') }, sourceDir);
    const env = { ...devEnvironment(settings), REPORT_DIR: dir };
    const places = [...FUNCTION_NAMES, ...FUNCTION_NAMES].map((name) => ({
        name,
        instance: undefined as Instance | undefined,
        started: Promise.resolve(),
    }));
    const instancesOf = (name: FunctionName) =>
        places.flatMap((place) => (place.name === name && place.instance) || []);
    let isStopping = false;

    function seat(place, instance?: Instance) {
        place.instance = instance;
        const urls = instancesOf(place.name).map(({ url }) => url);
        if (urls.length > 0) front.targets[place.name] = urls;
    }

    async function start(place) {
        const instance = await startInstance(place.name, { sourceDir, stateDir: dir, env });
        seat(place, instance);
        void instance.exited.then(async () => {
            if (isStopping) return;
            seat(place);
            place.started = start(place).catch((error) => problems.push(error));
            if (instance.pid === servers.doomedPid) return;
            const log = await readFile(path.join(dir, `logs/${place.name}-${new URL(instance.url).port}.log`), 'utf8');
            problems.push(new Error(`The ${place.name} function crashed:\n${log.slice(-2_000)}`));
        });
    }

    const servers = {
        doomedPid: 0,
        instancesOf,
        areAllBack: () => places.every(({ instance }) => instance && instance.pid !== servers.doomedPid),
        /** An instance that cannot answer has died, and its calls with it. */
        callsSettled: () => Promise.allSettled(instancesOf('api').map(({ url }) => answers(url + SETTLED_PATH))),
        async stop() {
            isStopping = true;
            await Promise.allSettled(places.map(({ started }) => started));
            await Promise.all(places.map(({ instance }) => instance?.stop('SIGKILL')));
            await rm(sourceDir, { recursive: true, force: true });
        },
    };
    await Promise.all(places.map((place) => (place.started = start(place)))).catch(async (error) => {
        await servers.stop();
        throw error;
    });
    return servers;
}
