import type { CallClient } from '@stowgate/client';
import { outsideAnyRoot, Refusal, type CallOutput } from '@stowgate/shared';

type Place = CallOutput<'followPath'>['reached'];

export async function findPlace({ call }: CallClient, remotePath: string): Promise<Place> {
    const { reached, missing } = await call('followPath', { path: remotePath });
    if (missing.length > 0) throw new Refusal('not_found', `There is no file or folder at "${remotePath}"`);
    return reached;
}

export async function findEntry(client: CallClient, remotePath: string): Promise<Exclude<Place, { kind: 'signpost' }>> {
    const place = await findPlace(client, remotePath);
    if (place.kind === 'signpost') throw outsideAnyRoot();
    return place;
}
