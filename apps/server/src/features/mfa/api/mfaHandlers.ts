import type { Handlers } from '../../../api/handlers';

export const mfaHandlers = {} satisfies Partial<Handlers>;
