import type { Handlers } from '../../../api/handlers';
import { beginSecondFactor } from '../application/beginSecondFactor';
import { confirmSecondFactor } from '../application/confirmSecondFactor';
import { countRecoveryCodes, renewRecoveryCodes } from '../application/recoveryCodes';
import { turnOffSecondFactor } from '../application/turnOffSecondFactor';

export const mfaHandlers = {
    beginSecondFactor,
    confirmSecondFactor,
    countRecoveryCodes,
    renewRecoveryCodes,
    turnOffSecondFactor,
} satisfies Partial<Handlers>;
