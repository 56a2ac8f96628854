import type { Handlers } from '../../../api/handlers';

export const userImportHandlers = {} satisfies Partial<Handlers>;
