import type { Handlers } from '../../../api/handlers';

export const transferHandlers = {} satisfies Partial<Handlers>;
