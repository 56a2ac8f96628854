import { releaseBytes } from '@stowgate/shared/blobs';
import { move, transferableSymbol, valueSymbol } from 'piscina';

import { openFrames, sealChunk, type OpenTask, type SealTask } from './sealedChunk';

export function seal(task: SealTask): unknown {
    const sealed = sealChunk(task);
    releaseBytes(task.bytes);
    return handedBack(sealed, sealed.bytes);
}

export function open(task: OpenTask): unknown {
    const plain = openFrames(task);
    return plain && handedBack(plain, plain);
}

function handedBack(value: object, bytes: Uint8Array): unknown {
    return move({ [transferableSymbol]: [bytes.buffer], [valueSymbol]: value });
}
