import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { withFaults } from '@stowgate/dev/server/storeFaults';
import { FUNCTION_NAMES, type Mishap } from '@stowgate/dev/stack/front';
import { sweep } from '@stowgate/server/jobs/sweep';

import type { TestStack } from '../support/stack';
import type { ClientProcess } from './clients';
import { diceFor } from './dice';
import { ORDERS } from './orders';
import type { Report } from './report';
import type { Servers } from './servers';

const SPARED_PER_FAULT = 2;
const FAULTS_PER_KILL = 35;
const LATEST_DEATH_MS = 150;
const SWEEP_EVERY_MS = 1_500;

const MISHAPS = {
    'request dropped': { kind: 'dropRequest' },
    'reply dropped': { kind: 'dropReply' },
    'reply cut short': { kind: 'cutReply', afterBytes: 9 },
    'request damaged': { kind: 'damageRequest' },
    'reply damaged': { kind: 'damageReply' },
} satisfies Record<string, Mishap>;
const STORE_OUTAGES = ['slow', 'unreachable', 'lostReply'] as const;
const VICTIMS = [...FUNCTION_NAMES, 'client'] as const;

export const KINDS_OF_FAULT = [
    ...Object.keys(MISHAPS),
    ...[...STORE_OUTAGES, 'full'].map((fault) => `store ${fault}`),
    ...VICTIMS.map((victim) => `killed ${victim}`),
];

interface Scene {
    seed: number;
    stack: TestStack;
    servers: Servers;
    clients: ClientProcess[];
    report: Report;
    isOver: () => boolean;
}

export async function until(holds: () => boolean) {
    while (!holds()) await sleep(100);
}

function faultsOn(route: string) {
    const faults = ['request dropped', 'reply dropped', 'reply cut short'];
    if (/blobs|grants|completeUpload/.test(route)) faults.push(...STORE_OUTAGES);
    // Few requests carry a file's bytes, so damage is dealt to them more often than the rest.
    if (route.startsWith('PUT')) faults.push('full', ...Array(3).fill('request damaged'));
    if (['GET /blobs/chunk', 'POST /blobs/batch'].includes(route)) faults.push(...Array(3).fill('reply damaged'));
    return faults;
}

/** Strikes one request in three. The first of each kind loses its reply, so that every call is sure to be repeated. */
export function spoilRequests({ seed, stack, servers, report, isOver }: Scene) {
    const decks = new Map<string, () => string | undefined>();
    const deaths = diceFor(seed, 'deaths');

    function nextFaultOn(route: string) {
        if (decks.has(route)) return decks.get(route)();
        const faults = faultsOn(route);
        decks.set(route, diceFor(seed, route).deck([...faults, ...Array(faults.length * SPARED_PER_FAULT)]));
        return 'reply dropped';
    }

    stack.front.mishapFor = ({ method, url, headers }: IncomingMessage) => {
        // A probe of the connection carries no work, so spoiling it would only swell the count.
        if (isOver() || url.endsWith('/clientConfig')) return undefined;
        headers[ORDERS.doomedPid] = `${servers.doomedPid}`;
        headers[ORDERS.dieAfterMs] = `${deaths.below(LATEST_DEATH_MS)}`;
        const fault = nextFaultOn(`${method} ${url.replace(/[0-9a-f]{32}.*/, '')}`);
        if (fault in MISHAPS) report.faults.add(fault);
        else if (fault) headers[ORDERS.storeFault] = fault;
        return MISHAPS[fault];
    };
}

/** One at a time, each with SIGKILL and in the middle of its work. */
export async function keepKilling({ seed, servers, clients, report, isOver }: Scene) {
    const dice = diceFor(seed, 'kills');
    const nextVictim = dice.deck(VICTIMS);
    const busyClients = () => clients.filter((client) => client.isBusy());
    for (let kills = 1; ; kills += 1) {
        await until(() => isOver() || (report.faults.total() >= kills * FAULTS_PER_KILL && busyClients().length > 0));
        if (isOver()) return;
        const victim = nextVictim();
        if (victim === 'client') {
            report.faults.add('killed client');
            await dice.pick(busyClients()).killAndRestart();
        } else {
            servers.doomedPid = dice.pick(servers.instancesOf(victim)).pid;
            await until(() => isOver() || servers.areAllBack());
        }
    }
}

/** Every other sweep meets an outage of the store, and only then may it fail. */
export async function keepSweeping({ seed, stack: { parts }, report, isOver }: Scene) {
    const nextOutage = diceFor(seed, 'sweeps').deck([...STORE_OUTAGES, ...Array(STORE_OUTAGES.length)]);
    const blobStore = withFaults(parts.blobStore);
    while (!isOver()) {
        const outage = nextOutage();
        let hasStruck = false;
        blobStore.faultFor = () => {
            hasStruck = Boolean(outage);
            return outage;
        };
        await sweep({ ...parts, blobStore }).catch((error) => {
            if (!hasStruck) throw error;
        });
        if (hasStruck) report.faults.add(`store ${outage}`);
        report.work.add('sweep');
        await sleep(SWEEP_EVERY_MS);
    }
}
