// The entry point of each server process: the real functions, with a store that fails when a request says so.
import { AsyncLocalStorage } from 'node:async_hooks';

import { createDevParts } from '@stowgate/dev/server/devParts';
import { settingsFromEnvironment } from '@stowgate/dev/server/settings';
import { withFaults, type StoreFault } from '@stowgate/dev/server/storeFaults';
import { createFunctions } from '@stowgate/server/createFunctions';

import { ORDERS, SETTLED_PATH } from './orders';
import { newReport } from './report';
import { withChosenStore } from './store';

const { faults } = newReport(process.env.REPORT_DIR);
const ordered = new AsyncLocalStorage<{ fault?: StoreFault; hasStruck?: boolean }>();
const running = new Set<Promise<void>>();

const parts = withChosenStore(createDevParts(settingsFromEnvironment()));
const blobStore = withFaults(parts.blobStore);
blobStore.faultFor = (method) => {
    const order = ordered.getStore();
    // Beginning never reaches the store, and a full one refuses only chunks.
    if (!order?.fault || method === 'begin' || (order.fault === 'full' && method !== 'putChunk')) return undefined;
    if (!order.hasStruck) faults.add(`store ${order.fault}`);
    order.hasStruck = true;
    return order.fault;
};
const functions = createFunctions(() => ({ ...parts, blobStore }));

function obeyingOrders(name: string) {
    function die() {
        faults.add(`killed ${name}`);
        process.kill(process.pid, 'SIGKILL');
    }
    return async (request, response) => {
        if (request.path === SETTLED_PATH) return Promise.all(running).then(() => response.end());
        const isDoomed = request.get(ORDERS.doomedPid) === `${process.pid}`;
        if (isDoomed) setTimeout(die, Number(request.get(ORDERS.dieAfterMs)));

        // No event tells of the end of a reply whose caller has gone.
        const end = response.end.bind(response);
        const ended = new Promise<void>((resolve) => {
            response.end = (...last) => {
                if (isDoomed) die();
                running.delete(ended);
                resolve();
                return end(...last);
            };
        });
        running.add(ended);
        return ordered.run({ fault: request.get(ORDERS.storeFault) }, () => functions[name](request, response));
    };
}

export const [api, blobs, links] = ['api', 'blobs', 'links'].map(obeyingOrders);
