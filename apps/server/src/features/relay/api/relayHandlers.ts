import type { Handlers } from '../../../api/handlers';

export const relayHandlers = {} satisfies Partial<Handlers>;
