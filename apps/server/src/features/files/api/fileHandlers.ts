import type { Handlers } from '../../../api/handlers';

export const fileHandlers = {} satisfies Partial<Handlers>;
