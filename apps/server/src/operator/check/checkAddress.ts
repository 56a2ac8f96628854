import type { LiveService } from './liveService';

/** An entry for each hop that the setting allows. */
const FORGED_CHAIN = Array<string>(9).fill('192.0.2.1').join(', ');

export async function checkAddress(service: LiveService): Promise<string> {
    const plain = await service.call('ownAddress', {});
    const forged = await service.call('ownAddress', {}, { 'x-forwarded-for': FORGED_CHAIN });
    if (forged.address !== plain.address || plain.address === 'unknown') {
        throw new Error(
            `The server sees ${plain.address}, and ${forged.address} with a forged header. Check STOWGATE_PROXY_HOPS`,
        );
    }
    return `the server sees ${plain.address}, with a forged header too. That should be this machine's public address`;
}
