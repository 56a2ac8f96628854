import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import getPort, { portNumbers } from 'get-port';
import { z } from 'zod';

const portsSchema = z.object({ app: z.int(), front: z.int(), auth: z.int(), firestore: z.int() });
type Ports = z.output<typeof portsSchema>;

/** Links and signed-in clients hold these ports, so a state folder keeps the ones that it first got. */
export async function choosePorts(stateDir: string, firstPort: number, withApp: boolean): Promise<Ports> {
    const file = path.join(stateDir, 'ports.json');
    if (!existsSync(file)) {
        const next = (): Promise<number> => getPort({ port: portNumbers(firstPort, firstPort + 399) });
        const ports = { app: await next(), front: await next(), auth: await next(), firestore: await next() };
        await writeFile(file, JSON.stringify(ports, null, 4));
        return ports;
    }
    const ports = portsSchema.parse(JSON.parse(await readFile(file, 'utf8')));
    for (const port of [...(withApp ? [ports.app] : []), ports.front, ports.auth, ports.firestore]) {
        if ((await getPort({ port })) !== port) {
            throw new Error(`Port ${port} is taken. Stop what is using it, or delete ${file} to get new ports.`);
        }
    }
    return ports;
}
