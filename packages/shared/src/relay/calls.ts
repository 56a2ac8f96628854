import { z } from 'zod';

import { byteCountSchema, defineCall, idSchema, momentSchema, nothing } from '../core';
import { fileQuestionSchema, listQuestionSchema, pcAnswerSchema, pcPageSchema } from './messages';

export const relayCalls = {
    registerPc: defineCall('staff', z.object({ relayChannel: idSchema }), z.object({ deviceId: idSchema })),
    answerPcRequest: defineCall('staff', z.object({ requestId: idSchema, answer: pcAnswerSchema }), z.void()),
    /** Also signs the PC out, so that it does not come back by itself. */
    removePc: defineCall('staff', z.object({ deviceId: idSchema }), z.void()),
    /** A PC's silence is measured by this, since a phone's own clock may be minutes out. */
    serverTime: defineCall('staff', nothing, z.object({ now: momentSchema })),
    listPcFolder: defineCall('staff', listQuestionSchema.extend({ deviceId: idSchema }), pcPageSchema),
    /** Every try under one `requestId` is one row in the log. `contentId` changes whenever the file does. */
    requestPcFile: defineCall(
        'staff',
        fileQuestionSchema.extend({ requestId: idSchema, deviceId: idSchema }),
        z.object({ blobId: idSchema, sizeBytes: byteCountSchema, contentId: idSchema }),
    ),
    /** Removes the temporary blob. Either end may call it. */
    endPcDownload: defineCall('staff', z.object({ blobId: idSchema }), z.void()),
};
