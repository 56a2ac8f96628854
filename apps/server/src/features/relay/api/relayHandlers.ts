import type { Handlers } from '../../../api/handlers';
import { answerPcRequest } from '../application/answerPcRequest';
import { endPcDownload } from '../application/endPcDownload';
import { listPcFolder } from '../application/listPcFolder';
import { registerPc } from '../application/registerPc';
import { removePc } from '../application/removePc';
import { requestPcFile } from '../application/requestPcFile';

export const relayHandlers = {
    answerPcRequest,
    endPcDownload,
    listPcFolder,
    registerPc,
    removePc,
    requestPcFile,
    serverTime: ({ clock }) => Promise.resolve({ now: clock.now() }),
} satisfies Partial<Handlers>;
