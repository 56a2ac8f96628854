import type { Handlers } from '../../../api/handlers';

export const reportHandlers = {} satisfies Partial<Handlers>;
