import type { CallInput, PcPage } from '@stowgate/shared';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { askPc } from './askPc';

export async function listPcFolder(
    parts: ServerParts,
    caller: Caller,
    { deviceId, ...question }: CallInput<'listPcFolder'>,
): Promise<PcPage> {
    return (await askPc(parts, caller, deviceId, { kind: 'list', ...question })).answer;
}
