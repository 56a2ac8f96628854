import type { Handlers } from '../../../api/handlers';

export const linkHandlers = {} satisfies Partial<Handlers>;
